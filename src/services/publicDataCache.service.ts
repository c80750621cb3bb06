import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { timestampSchema } from '../domain/records/fieldSchemas';
import {
  hazardReadingSchema,
  quarterSchema,
  saleSchema,
  zoningReadingSchema,
} from '../domain/records/publicDataSchemas';
import type { KeyValueStorage } from '../types/device.types';
import type { Sale, SalesData } from '../types/market.types';
import type { CacheTable, PublicDataCache } from '../types/propertyStore.types';
import { createMemoizedTable } from './memoizedTable';
import { decodeValue, encodeValue } from './recordCodec';
import { removeValues, writeValues } from './storageAccess';

const KEY_PREFIX = 'cache:';
const CHUNK_SEPARATOR = '#';

/** About 60,000 characters, and few enough to validate without a noticeable stall. */
const SALES_PER_CHUNK = 1_000;

/** Three years of four municipalities. */
const MEMOIZED_SALES_YEAR_COUNT = 12;

const saleFields = saleSchema.shape;
const saleRowSchema = z.tuple([
  saleFields.priceClass,
  saleFields.district,
  saleFields.priceYen,
  saleFields.areaM2,
  saleFields.builtYear,
  saleFields.quarter,
  saleFields.layout,
  saleFields.structure,
  saleFields.isRenovated,
]);
type SaleRow = z.infer<typeof saleRowSchema>;

const salesHeaderSchema = z.object({
  fetchedAt: timestampSchema,
  latestQuarter: quarterSchema.nullable(),
  chunkCount: z.int().nonnegative(),
});
const salesChunkSchema = z.object({ fetchedAt: timestampSchema, rows: z.array(saleRowSchema) });
const hazardResultSchema = z.object({ reading: hazardReadingSchema, grid: z.object({ cells: z.string() }) });

function toSaleRow(sale: Sale): SaleRow {
  const { priceClass, district, priceYen, areaM2, builtYear, quarter, layout, structure, isRenovated } = sale;
  return [priceClass, district, priceYen, areaM2, builtYear, quarter, layout, structure, isRenovated];
}

function fromSaleRow(row: SaleRow): Sale {
  const [priceClass, district, priceYen, areaM2, builtYear, quarter, layout, structure, isRenovated] = row;
  return { priceClass, district, priceYen, areaM2, builtYear, quarter, layout, structure, isRenovated };
}

function getChunkKey(cacheKey: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${cacheKey}${CHUNK_SEPARATOR}${chunkIndex}`;
}

function getCacheKey(storageKey: string): string {
  return storageKey.slice(KEY_PREFIX.length).split(CHUNK_SEPARATOR)[0] ?? '';
}

/** Every failure is a cache miss, because the ministry can supply the value again. */
async function readValue<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const values = await storage.getMany([key]).catch(() => null);
  const result = decodeValue(values?.[key] ?? 'null', schema);
  return 'data' in result ? result.data : null;
}

function createTable<Value>(storage: KeyValueStorage, valueSchema: z.ZodType<Value>): CacheTable<Value> {
  const entrySchema = z.object({ fetchedAt: timestampSchema, value: valueSchema });
  return {
    readEntry: (cacheKey) => readValue(storage, KEY_PREFIX + cacheKey, entrySchema),
    writeEntry: (cacheKey, entry) => writeValues(storage, [[KEY_PREFIX + cacheKey, encodeValue(entry)]]),
  };
}

function createSalesTable(storage: KeyValueStorage): CacheTable<SalesData> {
  return {
    async readEntry(cacheKey) {
      const header = await readValue(storage, KEY_PREFIX + cacheKey, salesHeaderSchema);
      if (!header) return null;
      const sales: Sale[] = [];
      for (let index = 0; index < header.chunkCount; index += 1) {
        const salesChunk = await readValue(storage, getChunkKey(cacheKey, index), salesChunkSchema);
        // A missing chunk, or one from another fetch, would change the sample silently.
        if (salesChunk?.fetchedAt !== header.fetchedAt) return null;
        sales.push(...salesChunk.rows.map(fromSaleRow));
      }
      return { fetchedAt: header.fetchedAt, value: { latestQuarter: header.latestQuarter, sales } };
    },

    writeEntry(cacheKey, { fetchedAt, value: { latestQuarter, sales } }) {
      const chunkEntries = chunk(sales.map(toSaleRow), SALES_PER_CHUNK).map(
        (rows, index): [string, string] => [getChunkKey(cacheKey, index), encodeValue({ fetchedAt, rows })],
      );
      const header = encodeValue({ fetchedAt, latestQuarter, chunkCount: chunkEntries.length });
      return writeValues(storage, [...chunkEntries, [KEY_PREFIX + cacheKey, header]]);
    },
  };
}

export function createPublicDataCache(storage: KeyValueStorage): PublicDataCache {
  const sales = createMemoizedTable(createSalesTable(storage), MEMOIZED_SALES_YEAR_COUNT);
  return {
    sales,
    zoning: createTable(storage, zoningReadingSchema),
    hazards: createTable(storage, hazardResultSchema),
    async retainEntries(cacheKeys) {
      await removeValues(storage, (storedKeys) =>
        storedKeys.filter((key) => key.startsWith(KEY_PREFIX) && !cacheKeys.has(getCacheKey(key))),
      );
      sales.retainEntries(cacheKeys);
    },
  };
}
