import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createPropertyFormSchema } from '../domain/propertyForm/formSchema';
import {
  createEmptyFormValues,
  toImportedFormValues,
  toSavedFormValues,
  type PropertyFormValues,
} from '../domain/propertyForm/formValues';
import type { EditParams } from '../types/navigation.types';
import type { PropertyDetails } from '../types/property.types';
import { useAppContext, type AppContextValue } from './useAppContext';
import { useToday } from './useToday';

type PropertyForm = UseFormReturn<PropertyFormValues, unknown, PropertyDetails>;

function createDefaultValues({ services, stores }: AppContextValue, params: EditParams): PropertyFormValues {
  if (params.mode === 'import') {
    const { result, listingUrl } = params;
    return result.kind === 'listing'
      ? toImportedFormValues(result.listing, listingUrl)
      : createEmptyFormValues(listingUrl);
  }
  const property = params.mode === 'existing' && stores.notebook.getState().properties[params.propertyId];
  return property ? toSavedFormValues(services.geocoder, property) : createEmptyFormValues();
}

/** Subscribes to no form state, so typing does not re-render its caller. */
export function usePropertyForm(params: EditParams): PropertyForm {
  const appContext = useAppContext();
  const { geocoder } = appContext.services;
  const today = useToday();
  const [defaultValues] = useState(() => createDefaultValues(appContext, params));
  const resolver = useMemo(() => zodResolver(createPropertyFormSchema(geocoder, today)), [geocoder, today]);
  // The screen focuses the topmost error. react-hook-form would use the order in which fields mounted.
  const form = useForm({ defaultValues, resolver, mode: 'onTouched', shouldFocusError: false });

  // An imported value that fails validation shows its error before the user touches it.
  const { trigger } = form;
  useEffect(() => {
    if (defaultValues.autoFields.length > 0) void trigger(defaultValues.autoFields);
  }, [defaultValues, trigger]);

  return form;
}
