import { useMemo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resolveFormLocation, type LocationFormValues } from '../../../domain/address/locationForm';
import { resolveAddressArea } from '../../../domain/address/resolveLocation';
import { useServices } from '../../../hooks/useAppContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Notice } from '../../ui/Notice';
import { describeLocation } from './describeLocation';
import { TownSheet } from './TownSheet';

/** What the address resolved to, and the way to choose a town when it resolved to none or several. */
export function LocationSummary({ values }: { values: LocationFormValues }): ReactElement {
  const { t } = useTranslation();
  const { geocoder } = useServices();
  const { setValue } = useFormContext<LocationFormValues>();
  const sheet = useDisclosure();
  const area = useMemo(() => resolveAddressArea(geocoder, values), [geocoder, values]);
  const { locationPrecision } = useMemo(() => resolveFormLocation(geocoder, values), [geocoder, values]);

  const { message, detail, isComplete } = describeLocation(
    area,
    locationPrecision,
    values.listingPin !== null,
    t,
  );
  const actionLabel = t(values.selectedTown ? 'location.towns.change' : 'location.towns.choose');

  return (
    <View collapsable={false} aria-live="polite">
      <Notice
        tone={isComplete ? 'positive' : 'accent'}
        icon={isComplete ? 'map-marker-check-outline' : 'map-marker-question-outline'}
        message={message}
        detail={detail}
        action={area.candidates.length > 0 ? { label: actionLabel, onPress: sheet.open } : undefined}
      />
      <TownSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        candidates={area.candidates}
        selectedTown={values.selectedTown}
        onSelect={(town) => setValue('selectedTown', town, { shouldDirty: true })}
      />
    </View>
  );
}
