import { isInJapan } from '../../domain/geo/japanBounds';
import type { Coordinates } from '../../types/location.types';

const ANALYTICS_VARIABLE_PATTERN = /var\s+gapSuumoPcForKr\s*=/;
const MAP_VARIABLE_PATTERN = /var\s+googleMapsSettings\s*=/;

interface AnalyticsValues {
  listingTypeCode: string | null;
  municipalityCode: string | null;
}

/** Returns the text from a variable's declaration to the end of its script, or `''` without one. */
function sliceDeclaration(html: string, declarationPattern: RegExp): string {
  const startIndex = html.search(declarationPattern);
  if (startIndex < 0) return '';
  const endIndex = html.indexOf('</script', startIndex);
  return endIndex < 0 ? '' : html.slice(startIndex, endIndex);
}

/** The scripts hold JavaScript literals, not JSON. They are matched and never evaluated. */
function readNumericString(script: string, key: string): string | null {
  return new RegExp(String.raw`\b${key}\s*:\s*["']([\d.]{1,30})["']`).exec(script)?.[1] ?? null;
}

export function readAnalyticsValues(html: string): AnalyticsValues {
  const script = sliceDeclaration(html, ANALYTICS_VARIABLE_PATTERN);
  const prefectureCode = readNumericString(script, 'todofukenCd');
  const cityCode = readNumericString(script, 'shikugunCd');
  const isComplete = /^\d{2}$/.test(prefectureCode ?? '') && /^\d{3}$/.test(cityCode ?? '');
  return {
    listingTypeCode: readNumericString(script, 'ryoikiShuCd'),
    municipalityCode: isComplete ? `${prefectureCode}${cityCode}` : null,
  };
}

/** The datum is WGS84. A pin outside Japan is discarded. */
export function readMapPin(html: string): Coordinates | null {
  const script = sliceDeclaration(html, MAP_VARIABLE_PATTERN);
  const lat = Number(readNumericString(script, 'initIdo'));
  const lon = Number(readNumericString(script, 'initKeido'));
  return isInJapan({ lat, lon }) ? { lat, lon } : null;
}
