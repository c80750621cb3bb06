import type { NotebookRecords } from '../types/notebook.types';
import type { NotebookState } from '../types/stores.types';

export function selectRecords(state: NotebookState): NotebookRecords {
  return {
    properties: Object.values(state.properties),
    notes: Object.values(state.notes).flat(),
    photos: Object.values(state.photos).flat(),
    publicData: Object.values(state.publicData),
    settings: state.settings,
  };
}
