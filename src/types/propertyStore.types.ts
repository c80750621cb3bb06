import type { NotebookRecords, UnreadableRecord } from './notebook.types';

/** A failed write rejects with `StorageError`. */
export interface PropertyStore {
  /** Reads every record except the shared cache. */
  loadRecords: () => Promise<{ records: NotebookRecords; unreadableRecords: UnreadableRecord[] }>;
  saveRecords: (records: Partial<NotebookRecords>) => Promise<void>;
}
