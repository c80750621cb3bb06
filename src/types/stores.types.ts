import type { StoreApi } from 'zustand';
import type { ChecklistMark, ChecklistTopic } from './checklist.types';
import type { PickedImage, Unsubscribe } from './device.types';
import type { HazardGrid, HazardKind } from './hazard.types';
import type { SalesData } from './market.types';
import type { NotebookRecords, UnreadableRecord } from './notebook.types';
import type { Note, Photo, Property, PropertyDetails } from './property.types';
import type { PublicData } from './publicData.types';
import type { Settings } from './settings.types';

/** Every map is keyed by property id. An unchanged entry keeps its identity. */
export interface NotebookState {
  loadStatus: 'loading' | 'ready' | 'failed';
  properties: Record<string, Property>;
  /** Has an entry for every property, matching that property's current inputs. */
  publicData: Record<string, PublicData>;
  /** Newest first. */
  notes: Record<string, Note[]>;
  /** Oldest first; the first is the cover. */
  photos: Record<string, Photo[]>;
  settings: Settings;
  unreadableRecords: UnreadableRecord[];
}

/** The notebook's state and its write queue. For actions and services; screens use `Stores`. */
export interface Notebook {
  store: StoreApi<NotebookState>;
  load: () => Promise<void>;
  /** Runs `write` after every earlier write, with the state they left. Calls must not be nested. */
  runWrite: <Result>(write: (state: NotebookState) => Promise<Result>) => Promise<Result>;
  /** Writes to storage, then to the state. Call it inside `runWrite`. */
  commitRecords: (records: Partial<NotebookRecords>) => Promise<void>;
  /** Removes the cache entries that no property uses. Never rejects: the next start repeats it. */
  pruneCache: () => Promise<void>;
}

export type ApiKeyStatus = 'loading' | 'missing' | 'available' | 'rejected';

export interface ConnectionState {
  /** False without a network, and while the ministry is unreachable over the present one. */
  isOnline: boolean;
  apiKeyStatus: ApiKeyStatus;
  apiKeySource: 'publisher' | 'user' | null;
}

export type PropertyChanges = Partial<PropertyDetails & Pick<Property, 'rating'>>;

/** Each action reaches storage before it changes the state, and rejects with `StorageError` if it cannot. */
export interface NotebookActions {
  loadNotebook: () => Promise<void>;
  /** The caller chooses `propertyId`, so a repeated call cannot create a second record. */
  createProperty: (propertyId: string, details: PropertyDetails) => Promise<void>;
  /** Records a changed price in the history. An archived property leaves Compare. */
  updateProperty: (propertyId: string, changes: PropertyChanges) => Promise<void>;
  /** Removing the latest entry restores the price before it. The only entry cannot be removed. */
  removePriceEntry: (propertyId: string, entryId: string) => Promise<void>;
  setChecklistMark: (propertyId: string, topic: ChecklistTopic, mark: ChecklistMark | null) => Promise<void>;
  deleteProperty: (propertyId: string) => Promise<void>;
  /** Creates the note or replaces its text. */
  saveNote: (propertyId: string, noteId: string, text: string) => Promise<void>;
  deleteNote: (note: Note) => Promise<void>;
  addPhotos: (propertyId: string, images: PickedImage[]) => Promise<void>;
  setPhotoCaption: (photo: Photo, caption: string | null) => Promise<void>;
  deletePhoto: (photo: Photo) => Promise<void>;
  updateSettings: (changes: Partial<Omit<Settings, 'updatedAt' | 'compareIds'>>) => Promise<void>;
  toggleCompare: (propertyId: string) => Promise<'added' | 'removed' | 'full' | 'unavailable'>;
  /** Merges by id, the newer record winning, and never deletes. `photoContents` is base64 by photo id. */
  mergeRecords: (records: NotebookRecords, photoContents: Map<string, string>) => Promise<void>;
}

export interface PublicDataActions {
  /** Fetches again, bypassing the cache. Resolves when the requests settle or cannot be sent. */
  refreshProperty: (propertyId: string) => Promise<void>;
  /** Fetches whatever is pending, failed or expired for one property, archived or not. */
  fetchDueSections: (propertyId: string) => Promise<void>;
  /** The same for every property that is not archived. */
  retryFetches: () => Promise<void>;
  /** The cached sales of the property's municipality. Makes no request. */
  readSales: (propertyId: string) => Promise<SalesData | null>;
  /** The cached grid. Makes no request. */
  readHazardGrid: (propertyId: string, hazard: HazardKind) => Promise<HazardGrid | null>;
  /** Fetches the tiles that the grid lacks, updates `nearby`, and resolves with the best grid available. */
  completeHazardGrid: (propertyId: string, hazard: HazardKind) => Promise<HazardGrid | null>;
  clearCache: () => Promise<void>;
  /** Checks the key with one request, stores it if accepted, and starts the pending fetches. */
  saveApiKey: (apiKey: string) => Promise<'saved' | 'rejected' | 'unreachable'>;
  deleteApiKey: () => Promise<void>;
}

export interface Stores {
  notebook: StoreApi<NotebookState>;
  connection: StoreApi<ConnectionState>;
  actions: NotebookActions & PublicDataActions;
  /** Loads the notebook and subscribes to the device. The result stops all background work. */
  start: () => Unsubscribe;
}
