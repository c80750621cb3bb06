import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { findLatestQuarter } from '../../domain/market/quarter';
import { parseStructure } from '../../domain/property/structure';
import type { PriceClass, Sale, SalesData } from '../../types/market.types';
import { PublicDataError } from '../../utils/errors';
import { mapInSteps, runInSlices, type Steps } from '../../utils/timeSlices';
import { parseJsonBody } from './parseJson';

const CONDOMINIUM_TYPE = '中古マンション等';
const RESIDENTIAL_USE = '住宅';
const SENTINEL_AREAS = ['8888', '9999'];
const ROWS_PER_STEP = 200;

const PRICE_CLASS_BY_CATEGORY = new Map<string, PriceClass>([
  ['不動産取引価格情報', '01'],
  ['成約価格情報', '02'],
]);

const IS_RENOVATED_BY_LABEL = new Map([
  ['改装済み', true],
  ['未改装', false],
]);

const POSITIVE_INTEGER_PATTERN = /^[1-9]\d{0,11}$/;
const BUILDING_YEAR_PATTERN = /^(19|20)\d\d年$/;
const PERIOD_PATTERN = /^(20\d\d)年第([1-4])四半期$/;

const rowSchema = z.object({
  Type: z.string(),
  PriceCategory: z.string(),
  Period: z.string(),
  TradePrice: z.string(),
  Area: z.string(),
  BuildingYear: z.string().default(''),
  DistrictName: z.string().default(''),
  FloorPlan: z.string().default(''),
  Structure: z.string().default(''),
  Use: z.string().default(''),
  Renovation: z.string().default(''),
  Remarks: z.string().default(''),
});
const bodySchema = z.object({ data: z.array(z.unknown()) });

type Row = z.infer<typeof rowSchema>;

// Thousands of rows share a few dozen values of these fields, and NFKC normalisation is slow.
const parseRowStructure = memoize(parseStructure);
const parseLayout = memoize((floorPlan: string) => floorPlan.normalize('NFKC') || null);
const parseQuarter = memoize((period: string) => {
  const match = PERIOD_PATTERN.exec(period.normalize('NFKC'));
  if (!match) throw new PublicDataError('malformed', 'Sales body has a row with an invalid Period.');
  return `${match[1]}Q${match[2]}`;
});

/** Converts an XIT001 body to its usable condominium sales. Rejects with `PublicDataError` if it is malformed. */
export function parseSalesBody(body: string): Promise<SalesData> {
  return runInSlices(convertBody(body));
}

function* convertBody(body: string): Steps<SalesData> {
  const { data } = validateValue(bodySchema, parseJsonBody(body));
  const rows = yield* mapInSteps(data, (row) => validateValue(rowSchema, row), ROWS_PER_STEP);
  const sales = yield* mapInSteps(rows, parseSale, ROWS_PER_STEP);
  return {
    latestQuarter: findLatestQuarter(rows.map((row) => parseQuarter(row.Period))),
    sales: sales.filter((sale) => sale !== null),
  };
}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new PublicDataError('malformed', 'Sales body has no data array of XIT001 rows.');
  return result.data;
}

function parseSale(row: Row): Sale | null {
  const priceClass = PRICE_CLASS_BY_CATEGORY.get(row.PriceCategory);
  if (!priceClass || !isOrdinaryHomeSale(row) || !hasKnownFigures(row)) return null;
  return {
    priceClass,
    district: row.DistrictName,
    priceYen: Number(row.TradePrice),
    areaM2: Number(row.Area),
    builtYear: parseInt(row.BuildingYear, 10),
    quarter: parseQuarter(row.Period),
    layout: parseLayout(row.FloorPlan),
    structure: parseRowStructure(row.Structure),
    isRenovated: IS_RENOVATED_BY_LABEL.get(row.Renovation) ?? null,
  };
}

/** `Use` is empty in all of class 02. `Remarks` marks auctions, sales between relatives and the like. */
function isOrdinaryHomeSale(row: Row): boolean {
  return (
    row.Type === CONDOMINIUM_TYPE && row.Remarks === '' && (row.Use === '' || row.Use === RESIDENTIAL_USE)
  );
}

function hasKnownFigures(row: Row): boolean {
  return (
    POSITIVE_INTEGER_PATTERN.test(row.TradePrice) &&
    POSITIVE_INTEGER_PATTERN.test(row.Area) &&
    !SENTINEL_AREAS.includes(row.Area) &&
    BUILDING_YEAR_PATTERN.test(row.BuildingYear)
  );
}
