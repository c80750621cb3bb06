import Papa from 'papaparse';
import { z } from 'zod';

const addressCaseSchema = z.object({ input: z.string(), municipalityCode: z.string(), town: z.string() });

type AddressCase = z.infer<typeof addressCaseSchema>;

export function parseAddressCases(csvText: string): AddressCase[] {
  const rows = Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
  const result = z.array(addressCaseSchema).min(1).safeParse(rows);
  if (!result.success)
    throw new Error('The CSV file needs rows with the columns input, municipalityCode and town.');
  return result.data;
}
