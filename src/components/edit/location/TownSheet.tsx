import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TownMatch } from '../../../types/location.types';
import { Footnote } from '../../ui/Footnote';
import { ListRow } from '../../ui/ListRow';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { formatMunicipality } from './describeLocation';

interface TownSheetProps extends Omit<SheetProps, 'title'> {
  candidates: TownMatch[];
  selectedTown: TownMatch | null;
  onSelect: (town: TownMatch) => void;
}

/** Includes the point, because one municipality can have several towns of one name. */
function getTownKey({ town, lat, lon }: TownMatch): string {
  return `${town},${lat},${lon}`;
}

export function TownSheet({
  candidates,
  selectedTown,
  onSelect,
  ...sheetProps
}: TownSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('location.towns.choose');

  function describeCandidate(candidate: TownMatch): string {
    const areaName = formatMunicipality(candidate.municipality);
    const town = candidate.nearbyTown;
    return town ? t('location.towns.nearby', { areaName, town }) : areaName;
  }

  return (
    <Sheet title={title} {...sheetProps}>
      <View role="radiogroup" aria-label={title}>
        {candidates.map((candidate) => (
          <ListRow
            key={getTownKey(candidate)}
            icon="map-marker-outline"
            title={candidate.town}
            subtitle={describeCandidate(candidate)}
            isChecked={selectedTown !== null && getTownKey(candidate) === getTownKey(selectedTown)}
            onPress={() => {
              sheetProps.onClose();
              onSelect(candidate);
            }}
          />
        ))}
      </View>
      <Footnote icon="information-outline" text={t('location.towns.notListed')} />
    </Sheet>
  );
}
