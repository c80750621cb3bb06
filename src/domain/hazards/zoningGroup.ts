import type { ZoningGroup } from '../../types/hazard.types';

/** In the order of the ministry's `youto_id`, which starts at 1. */
const USE_DISTRICTS = [
  { key: 'lowRise1', name: '第一種低層住居専用地域', group: 'residential' },
  { key: 'lowRise2', name: '第二種低層住居専用地域', group: 'residential' },
  { key: 'midRise1', name: '第一種中高層住居専用地域', group: 'residential' },
  { key: 'midRise2', name: '第二種中高層住居専用地域', group: 'residential' },
  { key: 'residential1', name: '第一種住居地域', group: 'residential' },
  { key: 'residential2', name: '第二種住居地域', group: 'residential' },
  { key: 'quasiResidential', name: '準住居地域', group: 'residential' },
  { key: 'ruralResidential', name: '田園住居地域', group: 'residential' },
  { key: 'neighbourhoodCommercial', name: '近隣商業地域', group: 'commercial' },
  { key: 'commercial', name: '商業地域', group: 'commercial' },
  { key: 'quasiIndustrial', name: '準工業地域', group: 'industrial' },
  { key: 'industrial', name: '工業地域', group: 'industrial' },
  { key: 'exclusiveIndustrial', name: '工業専用地域', group: 'industrial' },
] as const;

type UseDistrict = (typeof USE_DISTRICTS)[number];

export function getUseDistrict(useDistrictId: number | null): UseDistrict | null {
  return useDistrictId === null ? null : (USE_DISTRICTS[useDistrictId - 1] ?? null);
}

export function getZoningGroup(useDistrictId: number | null): ZoningGroup | null {
  return getUseDistrict(useDistrictId)?.group ?? null;
}

/** Accepts both the ministry's 第１種 and the statute's 第一種. */
export function findUseDistrictId(name: string): number | null {
  const statutoryName = name.normalize('NFKC').replace('1', '一').replace('2', '二');
  const index = USE_DISTRICTS.findIndex((district) => district.name === statutoryName);
  return index === -1 ? null : index + 1;
}
