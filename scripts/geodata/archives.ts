import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { groupBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { z } from 'zod';
import type { Town } from '../../src/types/location.types';
import type { TownsByMunicipalityCode } from './encodeGeodata';
import { PREFECTURE_CODES } from './municipalities';

const EDITION = '19.0b';
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const ARCHIVE_BASE_URL = `https://nlftp.mlit.go.jp/isj/dls/data/${EDITION}`;

const degreesSchema = z
  .string()
  .regex(/^\d+\.\d+$/)
  .transform(Number);
const rowsSchema = z
  .array(
    z.object({
      市区町村コード: z.string().regex(/^\d{5}$/),
      大字町丁目名: z.string().regex(/^.+$/),
      緯度: degreesSchema,
      経度: degreesSchema,
    }),
  )
  .min(1);

interface TownRow extends Town {
  municipalityCode: string;
}

export const ARCHIVE_NAMES = PREFECTURE_CODES.map((prefectureCode) => `${prefectureCode}000-${EDITION}.zip`);

function parseArchive(archive: Uint8Array, archiveName: string): TownRow[] {
  try {
    const [csvBytes] = Object.values(unzipSync(archive, { filter: ({ name }) => name.endsWith('.csv') }));
    const csvText = new TextDecoder('shift_jis').decode(csvBytes);
    return rowsSchema.parse(Papa.parse(csvText, { header: true, skipEmptyLines: true }).data).map((row) => ({
      municipalityCode: row.市区町村コード,
      name: row.大字町丁目名,
      lat: row.緯度,
      lon: row.経度,
    }));
  } catch (cause) {
    throw new Error(`${archiveName} is not a ZIP archive that contains a town CSV file.`, { cause });
  }
}

function listMissingArchives(directory: string): string[] {
  return ARCHIVE_NAMES.filter((archiveName) => !existsSync(join(directory, archiveName)));
}

export function readArchives(directory: string): TownsByMunicipalityCode {
  const missingNames = listMissingArchives(directory);
  if (missingNames.length > 0) {
    throw new Error(
      `${directory} lacks ${missingNames.length} of the town archives, such as ${missingNames[0]}.`,
    );
  }
  const rows = ARCHIVE_NAMES.flatMap((name) => parseArchive(readFileSync(join(directory, name)), name));
  return groupBy(rows, ({ municipalityCode }) => municipalityCode);
}

/** Downloads the archives that `directory` lacks. Only a complete, valid archive receives its final name. */
export async function downloadArchives(baseUrl: string, directory: string): Promise<void> {
  mkdirSync(directory, { recursive: true });
  for (const archiveName of listMissingArchives(directory)) {
    const url = `${baseUrl}/${archiveName}`;
    const response = await axios
      .get<Uint8Array>(url, { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS })
      .catch((cause: unknown) => {
        throw new Error(`GET ${url} failed (${String(cause)}). Retry, or pass --source <directory>.`);
      });
    parseArchive(response.data, archiveName);

    const path = join(directory, archiveName);
    writeFileSync(`${path}.partial`, response.data);
    renameSync(`${path}.partial`, path);
  }
}
