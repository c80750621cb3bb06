import dayjs from 'dayjs';
import { clamp, range } from 'es-toolkit';
import { getQuarterIndex, QUARTERS_PER_YEAR } from '../../src/domain/market/quarter';

interface SampleMarket {
  /** For a building of `REFERENCE_BUILT_YEAR` in an average district, in the latest published quarter. */
  unitPriceYen: number;
  districts: string[];
  /** A large building in the first district, so that the sample unit has sales of its own year. */
  landmarkBuiltYear: number;
}

const SAMPLE_MARKETS: Record<string, SampleMarket> = {
  '13108': {
    unitPriceYen: 1_158_000,
    districts: ['木場', '東陽', '亀戸', '豊洲', '大島', '東雲', '南砂', '清澄', '森下'],
    landmarkBuiltYear: 2005,
  },
  '13112': {
    unitPriceYen: 1_115_000,
    districts: ['南烏山', '用賀', '喜多見', '三軒茶屋', '桜丘', '経堂', '給田', '成城', '船橋'],
    landmarkBuiltYear: 1998,
  },
  '13123': {
    unitPriceYen: 809_000,
    districts: ['西葛西', '船堀', '篠崎町', '平井', '東葛西', '中葛西', '南小岩', '瑞江', '一之江'],
    landmarkBuiltYear: 1993,
  },
};

const GENERIC_DISTRICTS = ['本町', '中央', '栄町', '緑町', '旭町', '桜台', '若葉', '幸町', '泉町'];
const UNIT_PRICE_YEN_BY_PREFECTURE: Record<string, number> = {
  '13': 1_150_000,
  '14': 720_000,
  '27': 620_000,
};
const REGIONAL_UNIT_PRICE_YEN = 480_000;

/** Price level of each district, by its index in `districts`. */
const DISTRICT_FACTORS = [0.9, 1.08, 0.88, 1.2, 0.92, 1.05, 0.9, 1.12, 0.96];
const REFERENCE_BUILT_YEAR = 2005;
const FIRST_BUILT_YEAR = 1972;
const LOG_PRICE_PER_BUILT_YEAR = 0.016;
const LOG_PRICE_PER_QUARTER = 0.012;
const LOG_PRICE_NOISE = 0.3;
const LANDMARK_SHARE = 0.03;
const DEFAULT_SALES_PER_QUARTER = 160;
/** A quarter is published about four months after it ends. */
const PUBLICATION_LAG_DAYS = 115;

/** The Park–Miller generator: the same seed gives the same numbers in [0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function getSampleMarket(municipalityCode: string): SampleMarket {
  return (
    SAMPLE_MARKETS[municipalityCode] ?? {
      unitPriceYen: UNIT_PRICE_YEN_BY_PREFECTURE[municipalityCode.slice(0, 2)] ?? REGIONAL_UNIT_PRICE_YEN,
      districts: GENERIC_DISTRICTS,
      landmarkBuiltYear: REFERENCE_BUILT_YEAR,
    }
  );
}

function getFloorPlan(areaM2: number): string {
  if (areaM2 <= 30) return '１Ｋ';
  if (areaM2 <= 45) return '１ＬＤＫ';
  if (areaM2 <= 65) return '２ＬＤＫ';
  return areaM2 <= 85 ? '３ＬＤＫ' : '４ＬＤＫ';
}

function createRow(
  municipalityCode: string,
  quarterIndex: number,
  quartersAgo: number,
  random: () => number,
): Record<string, string> {
  const market = getSampleMarket(municipalityCode);
  const year = Math.floor(quarterIndex / QUARTERS_PER_YEAR);
  const isLandmark = random() < LANDMARK_SHARE;
  const districtIndex = isLandmark ? 0 : Math.floor(random() * market.districts.length);
  const builtYear = isLandmark
    ? market.landmarkBuiltYear
    : FIRST_BUILT_YEAR + Math.floor(Math.sqrt(random()) * (year - FIRST_BUILT_YEAR));
  const areaM2 = clamp(5 * Math.round(13 + (random() + random() - 1) * 9), 20, 110);
  const logPriceChange =
    (builtYear - REFERENCE_BUILT_YEAR) * LOG_PRICE_PER_BUILT_YEAR -
    quartersAgo * LOG_PRICE_PER_QUARTER +
    (random() + random() - 1) * LOG_PRICE_NOISE;
  const unitPriceYen =
    market.unitPriceYen * (DISTRICT_FACTORS[districtIndex] ?? 1) * Math.exp(logPriceChange);
  return {
    PriceCategory: '成約価格情報',
    Type: '中古マンション等',
    MunicipalityCode: municipalityCode,
    DistrictName: market.districts[districtIndex] ?? '',
    // The ministry rounds prices to two significant figures.
    TradePrice: String(Number((unitPriceYen * areaM2).toPrecision(2))),
    FloorPlan: getFloorPlan(areaM2),
    Area: String(areaM2),
    UnitPrice: '',
    BuildingYear: `${builtYear}年`,
    Structure: random() < 0.25 ? 'ＳＲＣ' : 'ＲＣ',
    Use: '',
    Purpose: '',
    Period: `${year}年第${(quarterIndex % QUARTERS_PER_YEAR) + 1}四半期`,
    Renovation: '',
    Remarks: '',
  };
}

/**
 * A synthetic XIT001 body, or `null` when no quarter of `year` is published yet. `saleCount` is the number
 * of rows in the body. A quarter's rows depend only on how long ago it is, so the sample units keep their
 * deviations as time passes.
 */
export function createSampleSalesBody(
  municipalityCode: string,
  year: number,
  options: { saleCount?: number } = {},
): string | null {
  const latestQuarterIndex = getQuarterIndex(dayjs().subtract(PUBLICATION_LAG_DAYS, 'day').toDate()) - 1;
  const firstQuarterIndex = year * QUARTERS_PER_YEAR;
  const quarterCount = Math.min(QUARTERS_PER_YEAR, latestQuarterIndex - firstQuarterIndex + 1);
  if (quarterCount <= 0) return null;

  const saleCount = options.saleCount ?? quarterCount * DEFAULT_SALES_PER_QUARTER;
  const data = range(quarterCount).flatMap((offset) => {
    const quarterIndex = firstQuarterIndex + offset;
    const quartersAgo = latestQuarterIndex - quarterIndex;
    const random = createRandom(Number(municipalityCode) * 7_919 + quartersAgo * 104_729);
    const rowCount = Math.ceil((saleCount - offset) / quarterCount);
    return range(rowCount).map(() => createRow(municipalityCode, quarterIndex, quartersAgo, random));
  });
  return JSON.stringify({ status: 'OK', data });
}
