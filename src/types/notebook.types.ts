import type { Note, Photo, Property } from './property.types';
import type { PublicData } from './publicData.types';
import type { Settings } from './settings.types';

/** Every record of a notebook, as storage loads it and an export holds it. */
export interface NotebookRecords {
  properties: Property[];
  notes: Note[];
  photos: Photo[];
  publicData: PublicData[];
  settings: Settings | null;
}

/** A stored value that this version cannot use. It is kept unchanged. */
export interface UnreadableRecord {
  key: string;
  reason: 'corrupt' | 'newerVersion' | 'readFailed';
  /** `null` when the read failed. */
  rawValue: string | null;
}
