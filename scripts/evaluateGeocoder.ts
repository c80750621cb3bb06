import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { createGeocoder } from '../src/domain/address/geocoder';
import type { Geocoder, GeocodeResult } from '../src/types/location.types';
import { parseAddressCases } from './geodata/addressCases';
import { loadRealTownTable } from './geodata/realTownTable';

const MIN_CORRECT_RATIO = 0.985;
const MAX_WRONG_RATIO = 0.002;
const MIN_RESOLVED_RATIO = 0.99;

interface Evaluation {
  counts: Record<string, number>;
  meetsTargets: boolean;
}

function describeResult(result: GeocodeResult): string {
  return result.kind === 'town' ? `${result.match.municipality.code} ${result.match.town}` : result.kind;
}

/** A result without a town is neither correct nor wrong. */
function evaluateCases(geocoder: Geocoder, csvText: string): Evaluation {
  const cases = parseAddressCases(csvText);
  const counts = { caseCount: cases.length, correctCount: 0, wrongCount: 0 };
  for (const { input, municipalityCode, town } of cases) {
    const result = geocoder.geocodeAddress(input);
    const expected = `${municipalityCode} ${town}`;
    if (describeResult(result) === expected) {
      counts.correctCount++;
      continue;
    }
    if (result.kind === 'town') counts.wrongCount++;
    console.log(`${input}: expected ${expected}, received ${describeResult(result)}`);
  }

  const { caseCount, correctCount, wrongCount } = counts;
  const meetsTargets =
    correctCount / caseCount >= MIN_CORRECT_RATIO && wrongCount / caseCount <= MAX_WRONG_RATIO;
  return { counts, meetsTargets };
}

function evaluateAddressList(geocoder: Geocoder, text: string): Evaluation {
  const addresses = text.split(/\r?\n/).filter((line) => line.trim() !== '');
  const counts = { caseCount: addresses.length, resolvedCount: 0, withoutChomeCount: 0 };
  for (const address of addresses) {
    const result = geocoder.geocodeAddress(address);
    if (result.kind !== 'town') {
      console.log(`${address}: ${result.kind}`);
      continue;
    }
    counts.resolvedCount++;
    if (result.match.precision === 'townWithoutChome') counts.withoutChomeCount++;
  }
  return { counts, meetsTargets: counts.resolvedCount / counts.caseCount >= MIN_RESOLVED_RATIO };
}

async function evaluateGeocoder(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s evaluate:geocoder -- <cases.csv | addresses.txt>');

  const text = readFileSync(path, 'utf8');
  const geocoder = createGeocoder(await loadRealTownTable(resolve(dirname(path), '../towns')));
  const evaluate = path.endsWith('.csv') ? evaluateCases : evaluateAddressList;
  const { counts, meetsTargets } = evaluate(geocoder, text);
  if (!meetsTargets) {
    console.error('The result is below the target.');
    process.exitCode = 1;
  }
  console.log(JSON.stringify(counts));
}

evaluateGeocoder(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
