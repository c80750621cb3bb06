import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { parseListingPage } from '../src/api/suumo/parseListingPage';

/** Expected fields by file name; `null` for a page to refuse. */
const expectationsSchema = z.record(z.string(), z.record(z.string(), z.unknown()).nullable());

function findMismatches(html: string, expectedFields: Record<string, unknown> | null): string[] {
  const listing = parseListingPage(html);
  if (expectedFields === null) return listing ? ['accepted a page that must be refused'] : [];
  if (listing === null) return ['refused a used-condominium listing'];

  const actualFields: Record<string, unknown> = {
    ...listing,
    lat: listing.pin?.lat ?? null,
    lon: listing.pin?.lon ?? null,
  };
  return Object.entries(expectedFields)
    .filter(([field, expected]) => actualFields[field] !== expected)
    .map(([field, expected]) => {
      return `${field} is ${JSON.stringify(actualFields[field])}, expected ${JSON.stringify(expected)}`;
    });
}

function evaluateListings(directory: string): void {
  const readText = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const expectations = expectationsSchema.parse(JSON.parse(readText('expected.json')));
  const pages = Object.entries(expectations);
  const mismatches = [
    ...pages.flatMap(([fileName, expectedFields]) =>
      findMismatches(readText(fileName), expectedFields).map((message) => `${fileName}: ${message}`),
    ),
    ...readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.html') && !(fileName in expectations))
      .map((fileName) => `${fileName}: no entry in expected.json`),
  ];

  mismatches.forEach((mismatch) => console.log(mismatch));
  console.log(JSON.stringify({ pageCount: pages.length, mismatchCount: mismatches.length }));
  if (pages.length === 0 || mismatches.length > 0) process.exitCode = 1;
}

const [, , listingsDirectory] = process.argv;
if (listingsDirectory) {
  evaluateListings(listingsDirectory);
} else {
  console.error('Usage: npm run evaluate:listings -- <directory with *.html and expected.json>');
  process.exitCode = 2;
}
