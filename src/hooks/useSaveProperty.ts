import { useRef, useState, type RefObject } from 'react';
import { findDuplicate, type Duplicate } from '../domain/property/duplicates';
import type { PropertyDetails } from '../types/property.types';
import { createId } from '../utils/createId';
import { useAppContext } from './useAppContext';
import { useRootNavigation } from './useRootNavigation';
import { useRunAction } from './useRunAction';

export interface DuplicatePrompt extends Duplicate {
  openExisting: () => void;
  saveAnyway: () => Promise<void>;
  dismiss: () => void;
}

interface PropertySaver {
  saveProperty: (details: PropertyDetails) => Promise<void>;
  /** Set while a new property waits for the user's answer about a duplicate. */
  duplicatePrompt: DuplicatePrompt | null;
  /** True once leaving the form loses nothing that the user wants to keep. */
  isSavedRef: RefObject<boolean>;
}

/** `existingId` is `null` for a new property. */
export function useSaveProperty(existingId: string | null): PropertySaver {
  const { actions, notebook } = useAppContext().stores;
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const [propertyId] = useState(() => existingId ?? createId());
  const [duplicatePrompt, setDuplicatePrompt] = useState<DuplicatePrompt | null>(null);
  const isSavedRef = useRef(false);
  const isWritingRef = useRef(false);

  async function writeProperty(details: PropertyDetails): Promise<void> {
    if (isWritingRef.current || isSavedRef.current) return;
    const writeRecord = existingId === null ? actions.createProperty : actions.updateProperty;
    isWritingRef.current = true;
    isSavedRef.current = await runAction(() => writeRecord(propertyId, details));
    isWritingRef.current = false;

    if (!isSavedRef.current || !navigation.isFocused()) return;
    if (existingId === null) navigation.replace('Detail', { propertyId });
    else navigation.goBack();
  }

  function promptForDuplicate(duplicate: Duplicate, details: PropertyDetails): void {
    const dismiss = (): void => setDuplicatePrompt(null);
    setDuplicatePrompt({
      ...duplicate,
      dismiss,
      openExisting() {
        dismiss();
        isSavedRef.current = true;
        navigation.replace('Detail', { propertyId: duplicate.property.id });
      },
      saveAnyway() {
        dismiss();
        return writeProperty(details);
      },
    });
  }

  async function saveProperty(details: PropertyDetails): Promise<void> {
    const otherProperties = Object.values(notebook.getState().properties).filter(
      ({ id }) => id !== propertyId,
    );
    const duplicate = existingId === null ? findDuplicate(otherProperties, details) : null;
    if (duplicate) promptForDuplicate(duplicate, details);
    else await writeProperty(details);
  }

  return { saveProperty, duplicatePrompt, isSavedRef };
}
