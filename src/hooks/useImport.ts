import { useState } from 'react';
import { previewImport } from '../domain/backup/previewImport';
import { mergeFiles, validateDocuments } from '../services/backupImport.service';
import { selectRecords } from '../stores/selectRecords';
import type { ImportPreview, RefusedFile, ValidatedFile } from '../types/backup.types';
import { StorageError } from '../utils/errors';
import { useAppContext } from './useAppContext';
import { useRunAction } from './useRunAction';

export interface PreviewState {
  step: 'preview';
  files: ValidatedFile[];
  preview: ImportPreview;
  /** Why the previous attempt to merge these files stopped. */
  failure: 'diskFull' | 'failed' | null;
}

export type ImportState =
  | { step: 'intro' }
  | { step: 'validating' | 'merging'; fileNumber: number; fileCount: number }
  | { step: 'refused'; refusedFiles: RefusedFile[] }
  | PreviewState
  | { step: 'done'; preview: ImportPreview };

export interface ImportControls {
  state: ImportState;
  chooseFiles: () => void;
  confirmImport: () => void;
}

export function useImport(): ImportControls {
  const { services, stores } = useAppContext();
  const runAction = useRunAction();
  const [state, setState] = useState<ImportState>({ step: 'intro' });

  async function chooseFiles(): Promise<void> {
    const documents = await services.documentPicker.pickDocuments();
    if (documents.length === 0) return;

    const { files, refusedFiles } = await validateDocuments(documents, (fileNumber) =>
      setState({ step: 'validating', fileNumber, fileCount: documents.length }),
    );
    if (refusedFiles.length > 0) return setState({ step: 'refused', refusedFiles });

    const preview = previewImport(selectRecords(stores.notebook.getState()), files);
    setState({ step: 'preview', files, preview, failure: null });
  }

  async function confirmImport(): Promise<void> {
    if (state.step !== 'preview') return;
    try {
      await mergeFiles(state.files, stores.actions.mergeRecords, (fileNumber) =>
        setState({ step: 'merging', fileNumber, fileCount: state.files.length }),
      );
      setState({ step: 'done', preview: state.preview });
    } catch (error) {
      const isDiskFull = error instanceof StorageError && error.reason === 'diskFull';
      setState({ ...state, failure: isDiskFull ? 'diskFull' : 'failed' });
    }
  }

  return {
    state,
    chooseFiles: () => void runAction(chooseFiles),
    confirmImport: () => void confirmImport(),
  };
}
