import { useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { LocationFormValues } from '../../../domain/address/locationForm';
import { AddressField } from './AddressField';
import { CoordinatesField } from './CoordinatesField';
import { LocationSummary } from './LocationSummary';

/** Subscribes to the location values only, so typing here does not re-render the rest of the form. */
export function LocationFields(): ReactElement {
  const currentValues = useWatch({
    compute: (formValues: LocationFormValues): LocationFormValues => {
      const { address, coordinatesText, selectedTown, listingPin, listingMunicipalityCode } = formValues;
      return { address, coordinatesText, selectedTown, listingPin, listingMunicipalityCode };
    },
  });
  // The first address in a municipality loads its towns, which must not delay the typed character.
  const values = useDeferredValue(currentValues);
  const hasAddress = values.address.trim() !== '';

  return (
    <>
      <View className="gap-2">
        <AddressField />
        {hasAddress && <LocationSummary values={values} />}
      </View>
      {hasAddress && <CoordinatesField values={values} />}
    </>
  );
}
