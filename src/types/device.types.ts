import type { Language } from '../i18n/language';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that `PropertyStore` uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** Files in the photo directory. A failed write rejects with `StorageError`. */
export interface PhotoFiles {
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  /** Takes over the temporary file that the image picker wrote. */
  moveFile: (sourceUri: string, fileName: string) => Promise<void>;
  /** Resolves with `null` when the file is missing. */
  readBase64: (fileName: string) => Promise<string | null>;
  /** Resolves with `null` when the file is missing. */
  getByteCount: (fileName: string) => Promise<number | null>;
  writeBase64: (fileName: string, base64: string) => Promise<void>;
  /** Resolves when the file is already missing. */
  deleteFile: (fileName: string) => Promise<void>;
}

/** Already resized to a long edge of at most 1,600 px. JPEG, except that a PNG or GIF keeps its format. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickFailure = 'permissionDenied' | 'cameraUnavailable' | 'diskFull' | 'failed';

export type ImagePickResult =
  /** `skippedCount` selected images could not be read or resized. */
  { kind: 'picked'; images: PickedImage[]; skippedCount?: number } | { kind: 'cancelled' | ImagePickFailure };

export interface ImagePicker {
  takePhoto: () => Promise<ImagePickResult>;
  pickFromLibrary: () => Promise<ImagePickResult>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** Android does not report a cancellation, so there `shared` means only that the share sheet opened. */
export type ShareOutcome = 'shared' | 'cancelled';

export interface Sharing {
  shareText: (text: string) => Promise<ShareOutcome>;
  /** Rejects with `StorageError` when the temporary file cannot be written. */
  shareFile: (file: SharedFile) => Promise<ShareOutcome>;
}

export interface PickedDocument {
  fileName: string;
  /** 0 when the document provider does not state a size. */
  byteCount: number;
  /** Decodes as UTF-8. The first call keeps a copy, so later calls still succeed. */
  readText: () => Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with no documents when the user cancels. */
  pickDocuments: () => Promise<PickedDocument[]>;
}

export interface Clipboard {
  readText: () => Promise<string>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface Links {
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface ApiKeyStorage {
  readKey: () => Promise<string | null>;
  saveKey: (apiKey: string) => Promise<void>;
  deleteKey: () => Promise<void>;
}

export interface Locale {
  getLanguage: () => Language;
}

export interface BuildConfig {
  appVersion: string;
  publisherApiKey: string | null;
}

export interface Clock {
  getNow: () => Date;
}
