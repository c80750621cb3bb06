import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

const SALES_FILE_PATTERN = /^(\d{5})-\d{4}\.json\.gz$/;

/** The XIT001 bodies in `{municipalityCode}-{year}.json.gz` files, by municipality code, oldest year first. */
export function readSalesBodies(salesDirectory: string): Map<string, string[]> {
  const bodiesByCode = new Map<string, string[]>();
  for (const fileName of readdirSync(salesDirectory).sort()) {
    const municipalityCode = SALES_FILE_PATTERN.exec(fileName)?.[1];
    if (!municipalityCode) continue;
    const body = gunzipSync(readFileSync(join(salesDirectory, fileName))).toString('utf8');
    bodiesByCode.set(municipalityCode, [...(bodiesByCode.get(municipalityCode) ?? []), body]);
  }
  if (bodiesByCode.size === 0) {
    throw new Error(`salesDirectory ${salesDirectory} has no {municipalityCode}-{year}.json.gz file.`);
  }
  return bodiesByCode;
}
