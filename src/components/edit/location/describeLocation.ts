import type { TFunction } from 'i18next';
import type { AddressArea } from '../../../domain/address/resolveLocation';
import type { LocationPrecision, Municipality } from '../../../types/location.types';

interface LocationDescription {
  message: string;
  detail: string;
  /** False when the user should add something to get reliable public data. */
  isComplete: boolean;
}

export function formatMunicipality({ prefectureName, name }: Municipality): string {
  return prefectureName + name;
}

function describeArea({ townMatch, municipality, addressIssue }: AddressArea, t: TFunction): string {
  if (townMatch) {
    const areaName = `${formatMunicipality(townMatch.municipality)} ${townMatch.town}`;
    return townMatch.nearbyTown
      ? t('location.towns.nearby', { areaName, town: townMatch.nearbyTown })
      : areaName;
  }
  if (addressIssue === 'ambiguous') return t('location.issues.ambiguous');
  if (municipality)
    return t('location.issues.townNotFound', { municipality: formatMunicipality(municipality) });
  return t('location.issues.unrecognised');
}

function describeMissingPoint({ municipality, addressIssue, candidates }: AddressArea, t: TFunction): string {
  if (addressIssue === 'ambiguous') {
    return t(candidates.length > 0 ? 'location.advice.chooseCandidate' : 'location.advice.ambiguous');
  }
  return t(municipality ? 'location.advice.townNotFound' : 'location.advice.unrecognised');
}

/** Says what the address resolved to and which public data that allows. */
export function describeLocation(
  area: AddressArea,
  precision: LocationPrecision | null,
  hasListingPin: boolean,
  t: TFunction,
): LocationDescription {
  const hasPoint = precision !== null && precision !== 'municipality';
  const isPinDiscarded = hasListingPin && precision !== 'listingPin' && precision !== 'userCoordinates';
  const sentences = [
    hasPoint ? t(`location.precision.${precision}`) : describeMissingPoint(area, t),
    hasPoint && !area.municipality && t('location.advice.municipalityMissing'),
    isPinDiscarded && t('location.advice.pinDiscarded'),
  ];
  // With an exact point the town is not needed, so its absence is not reported.
  const isTownOptional = hasPoint && !area.townMatch;
  return {
    message:
      isTownOptional && area.municipality ? formatMunicipality(area.municipality) : describeArea(area, t),
    detail: sentences.filter(Boolean).join('\n'),
    isComplete: hasPoint && precision !== 'townWithoutChome' && area.municipality !== null && !isPinDiscarded,
  };
}
