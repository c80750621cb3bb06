import { groupBy, once } from 'es-toolkit';
import type { Municipality, TownTable } from '../../types/location.types';
import { normalizeAddress } from './normalizeAddress';

const MAX_ALIAS_LENGTH = 16;
/** What precedes a pasted address: a label, the country and the postal code. */
const LEADING_TEXT =
  /^(?:\(.{1,10}?\)|(?:住所|所在地):?)?(?:日本(?=[〒\d]|.{2,3}[都道府県]))?(?:〒?\d{3}-?\d{4}-?)?/;
const COUNTY = /^.{1,5}?郡/;
/** Japan Post puts the island where the county would be: 八丈島八丈町. */
const COUNTY_OR_ISLAND_AND_NAME = /^(?:.+?郡|.+?島)(.+[町村])$/;
const CITY_AND_WARD = /^(.+市)(.+区)$/;

/** Hamamatsu merged its wards in 2024. 北区 was split, so the town selects the ward. */
const FORMER_WARDS_BY_CODE: Record<string, string[]> = {
  22138: ['浜松市中区', '浜松市東区', '浜松市西区', '浜松市南区', '浜松市北区'],
  22139: ['浜松市浜北区', '浜北区', '浜松市北区'],
};

/** The municipalities that the start of an address may name, and the text after that name. */
interface MunicipalityMatch {
  municipalities: Municipality[];
  remainder: string;
}

interface MunicipalityIndex {
  findByCode: (municipalityCode: string) => Municipality | null;
  /** `municipalities` is empty when `normalizedAddress` names none. */
  matchAddress: (normalizedAddress: string) => MunicipalityMatch;
}

function listAliases({ code, name }: Municipality): string[] {
  const nameParts = CITY_AND_WARD.exec(name) ?? COUNTY_OR_ISLAND_AND_NAME.exec(name) ?? [name];
  return [...nameParts, ...(FORMER_WARDS_BY_CODE[code] ?? [])].map(normalizeAddress);
}

function indexByAlias(municipalities: Municipality[]): Map<string, Municipality[]> {
  const municipalitiesByAlias = new Map<string, Municipality[]>();
  for (const municipality of municipalities) {
    for (const alias of listAliases(municipality)) {
      municipalitiesByAlias.set(alias, [...(municipalitiesByAlias.get(alias) ?? []), municipality]);
    }
  }
  return municipalitiesByAlias;
}

function matchLongestAlias(aliases: Map<string, Municipality[]>, text: string): MunicipalityMatch | null {
  for (let length = Math.min(text.length, MAX_ALIAS_LENGTH); length > 1; length--) {
    const municipalities = aliases.get(text.slice(0, length));
    if (municipalities) return { municipalities, remainder: text.slice(length) };
  }
  return null;
}

/** The second attempt skips a county that is misspelt or has been renamed. */
function matchName(aliases: Map<string, Municipality[]>, text: string): MunicipalityMatch | null {
  return matchLongestAlias(aliases, text) ?? matchLongestAlias(aliases, text.replace(COUNTY, ''));
}

export function createMunicipalityIndex(townTable: TownTable): MunicipalityIndex {
  const getPrefectures = once(() => {
    const groups = groupBy(townTable.listMunicipalities(), ({ prefectureName }) => prefectureName);
    return Object.entries(groups).map(([name, municipalities]) => ({
      key: normalizeAddress(name),
      getAliases: once(() => indexByAlias(municipalities)),
    }));
  });
  const getNationalAliases = once(() => indexByAlias(townTable.listMunicipalities()));

  function matchAddress(normalizedAddress: string): MunicipalityMatch {
    const text = normalizedAddress.replace(LEADING_TEXT, '');
    const prefecture = getPrefectures().find(({ key }) => text.startsWith(key.slice(0, -1)));
    if (prefecture && text.startsWith(prefecture.key)) {
      const remainder = text.slice(prefecture.key.length);
      // Listings sometimes repeat the prefecture.
      if (remainder.startsWith(prefecture.key)) return matchAddress(remainder);
      return matchName(prefecture.getAliases(), remainder) ?? { municipalities: [], remainder };
    }

    // 鹿児島市 is tried as a municipality before 鹿児島 is read as a prefecture without its suffix.
    const match =
      matchName(getNationalAliases(), text) ??
      (prefecture && matchName(prefecture.getAliases(), text.slice(prefecture.key.length - 1)));
    return match ?? { municipalities: [], remainder: text };
  }

  return {
    findByCode: (municipalityCode) =>
      townTable.listMunicipalities().find(({ code }) => code === municipalityCode) ?? null,
    matchAddress,
  };
}
