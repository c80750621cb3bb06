import { MAX_NAME_LENGTH } from '../../config/limits';
import { USED_CONDOMINIUM_CODE } from '../../domain/listing/listingUrl';
import { parseStructure } from '../../domain/property/structure';
import type { Listing, ListingFacts } from '../../types/listing.types';
import { FACT_FIELDS } from '../../types/property.types';
import { parseAccessCell } from './accessRoutes';
import {
  parseAreaCell,
  parseBuiltDateCell,
  parseFloorCell,
  parseGroundRentCell,
  parseLandTenureCell,
  parseMonthlyFeeCell,
  parsePriceCell,
  parseTotalFloorsCell,
} from './cellValues';
import { readDataCells, type DataCells } from './readDataCells';
import { readAnalyticsValues, readMapPin } from './readPageScripts';

function getFirstLine(text: string | undefined): string | null {
  return text?.split('\n', 1)[0] ?? null;
}

/** Does not leave half of a surrogate pair at the end. */
function truncateName(name: string): string {
  return name
    .replace(/\n/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function readBuildingFacts(cells: DataCells): Pick<ListingFacts, 'floor' | 'totalFloors' | 'structure'> {
  const [summaryFloorText = '', summaryBuildingText = ''] = (cells.get('所在階/構造・階建') ?? '').split(
    /[/／]/,
  );
  const buildingText = cells.get('構造・階建て') ?? summaryBuildingText;
  const floor = parseFloorCell(cells.get('所在階') ?? summaryFloorText);
  const totalFloors = parseTotalFloorsCell(buildingText);
  // Some listings state a building lower than the unit's floor.
  const isContradictory = floor !== null && totalFloors !== null && floor > totalFloors;
  return {
    floor,
    totalFloors: isContradictory ? null : totalFloors,
    structure: parseStructure(buildingText),
  };
}

function readFacts(cells: DataCells): ListingFacts {
  const getText = (label: string): string => cells.get(label) ?? '';
  return {
    name: truncateName(getText('物件名')) || null,
    askingPriceYen: parsePriceCell(getText('価格')),
    areaM2: parseAreaCell(getText('専有面積')),
    ...parseBuiltDateCell(getText('完成時期(築年月)')),
    ...readBuildingFacts(cells),
    layout: getFirstLine(cells.get('間取り')),
    address: getFirstLine(cells.get('所在地') ?? cells.get('住所')),
    ...parseAccessCell(getText('交通')),
    mgmtFeeYen: parseMonthlyFeeCell(getText('管理費')),
    repairFundYen: parseMonthlyFeeCell(getText('修繕積立金')),
    groundRentYen: parseGroundRentCell(getText('諸費用')),
    landTenure: parseLandTenureCell(getText('敷地の権利形態')),
  };
}

/**
 * Reads the desktop detail page of one used condominium, and returns `null` for any other page.
 * New builds have the same tables, so the analytics variable decides the page type.
 */
export function parseListingPage(html: string): Listing | null {
  const { listingTypeCode, municipalityCode } = readAnalyticsValues(html);
  if (listingTypeCode !== USED_CONDOMINIUM_CODE) return null;

  const cells = readDataCells(html);
  if (!cells) return null;
  const facts = readFacts(cells);
  if (FACT_FIELDS.every((field) => facts[field] === null)) return null;

  return { ...facts, pin: readMapPin(html), municipalityCode };
}
