import { range } from 'es-toolkit';
import type { Coordinates } from '../../src/types/location.types';
import type { PropertyFacts, PropertyStatus } from '../../src/types/property.types';
import { SAMPLE_LISTING_URLS } from '../standIns/listingClient';

export interface SampleProperty extends PropertyFacts {
  status: PropertyStatus;
  listingUrl: string | null;
  listingPin: Coordinates | null;
  /** The asking price before a change. */
  earlierPriceYen?: number;
}

export function getSamplePropertyId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const KIBA: SampleProperty = {
  name: 'パークサイド木場',
  askingPriceYen: 74_800_000,
  areaM2: 70,
  builtYear: 2005,
  builtMonth: 3,
  floor: 9,
  totalFloors: 14,
  layout: '3LDK',
  structure: 'RC',
  address: '東京都江東区木場３',
  station: '木場',
  walkMinutes: 6,
  mgmtFeeYen: 15_000,
  repairFundYen: 14_000,
  groundRentYen: null,
  landTenure: 'freehold',
  status: 'viewed',
  listingUrl: SAMPLE_LISTING_URLS[0] ?? null,
  listingPin: { lat: 35.673, lon: 139.806 },
};

const KARASUYAMA: SampleProperty = {
  ...KIBA,
  name: 'グリーンヒル千歳烏山',
  askingPriceYen: 68_900_000,
  areaM2: 65,
  builtYear: 1998,
  floor: 3,
  totalFloors: 5,
  layout: '2LDK',
  address: '東京都世田谷区南烏山５',
  station: '千歳烏山',
  walkMinutes: 9,
  mgmtFeeYen: 13_200,
  repairFundYen: 16_800,
  status: 'considering',
  listingUrl: SAMPLE_LISTING_URLS[1] ?? null,
  listingPin: { lat: 35.668, lon: 139.6 },
};

const KASAI: SampleProperty = {
  ...KIBA,
  name: 'リバーコート西葛西',
  askingPriceYen: 49_800_000,
  builtYear: 1993,
  floor: 2,
  totalFloors: 11,
  structure: 'SRC',
  address: '東京都江戸川区西葛西６',
  station: '西葛西',
  walkMinutes: 12,
  mgmtFeeYen: 11_500,
  repairFundYen: 9_800,
  groundRentYen: 7_600,
  landTenure: 'leasehold',
  status: 'applied',
  listingUrl: SAMPLE_LISTING_URLS[2] ?? null,
  listingPin: { lat: 35.665, lon: 139.86 },
};

/** Only the required fields. */
const MINIMAL: SampleProperty = {
  name: '駅前の売りマンション',
  askingPriceYen: 32_800_000,
  areaM2: 52.3,
  builtYear: 1982,
  builtMonth: null,
  floor: null,
  totalFloors: null,
  layout: null,
  structure: null,
  address: '',
  station: null,
  walkMinutes: null,
  mgmtFeeYen: null,
  repairFundYen: null,
  groundRentYen: null,
  landTenure: null,
  status: 'considering',
  listingUrl: null,
  listingPin: null,
};

const TOYOSU: SampleProperty = {
  ...KIBA,
  name: 'ベイタワー豊洲',
  askingPriceYen: 128_000_000,
  areaM2: 78.45,
  builtYear: 2012,
  floor: 27,
  totalFloors: 43,
  address: '東京都江東区豊洲2-1-9',
  station: '豊洲',
  walkMinutes: 4,
  mgmtFeeYen: 24_600,
  repairFundYen: null,
  status: 'considering',
  listingUrl: null,
  listingPin: null,
};

const LONGEST: SampleProperty = {
  ...KASAI,
  name: 'ザ・グランドパークレジデンス東京ベイサイドタワー＆ガーデンズ　イーストウイング　プレミアムペントハウス最上階南東角住戸',
  askingPriceYen: 2_000_000_000,
  areaM2: 499.99,
  builtYear: 1979,
  floor: 58,
  totalFloors: 58,
  layout: '5LLDDKK+2S（納戸）',
  address: '東京都江戸川区西葛西六丁目12番34号 ザ・グランドパークレジデンス東京ベイサイドタワー5801号室',
  station: '東京国際クルーズターミナル',
  walkMinutes: 120,
  mgmtFeeYen: 486_000,
  repairFundYen: 98_000,
  groundRentYen: 215_000,
  status: 'considering',
  listingUrl: null,
};

function createManyProperties(propertyCount: number): SampleProperty[] {
  const templates = [KIBA, KARASUYAMA, KASAI];
  return range(propertyCount).map((index) => {
    const template = templates[index % templates.length] ?? KIBA;
    return {
      ...template,
      name: `${template.name} ${index + 1}`,
      askingPriceYen: template.askingPriceYen + index * 10_000,
    };
  });
}

/** In the order of the list, newest first. */
export const SAMPLE_NOTEBOOKS = {
  typical: [
    KIBA,
    KARASUYAMA,
    { ...KASAI, earlierPriceYen: 52_800_000 },
    TOYOSU,
    MINIMAL,
    { ...KARASUYAMA, name: 'メゾン烏山', areaM2: 48, status: 'archived' },
  ],
  edgeCases: [
    { ...LONGEST, earlierPriceYen: 1_980_000_000 },
    MINIMAL,
    { ...MINIMAL, name: '町名不明の物件', address: '東京都江東区' },
    { ...MINIMAL, name: '住所不明の物件', address: '海の近くの白いマンション', status: 'rejected' },
    { ...MINIMAL, name: '同名の町がある物件', address: '京都市下京区材木町' },
  ],
  twenty: createManyProperties(20),
  thousand: createManyProperties(1_000),
} satisfies Record<string, SampleProperty[]>;
