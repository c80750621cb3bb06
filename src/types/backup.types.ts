import type { PickedDocument } from './device.types';
import type { NotebookRecords, UnreadableRecord } from './notebook.types';

/** A whole notebook, or the share of it that one export file holds. */
export interface ExportContents extends NotebookRecords {
  unreadableRecords: UnreadableRecord[];
}

export interface ExportHeader {
  appVersion: string;
  /** Equal in every part of one export. */
  exportedAt: string;
  /** Starts at 1. */
  partNumber: number;
  partCount: number;
  /** The disclaimer and the source credits. */
  notices: string[];
}

export interface ParsedExport extends Pick<ExportHeader, 'exportedAt' | 'partNumber' | 'partCount'> {
  records: NotebookRecords;
  /** Base64 by photo id. A photo whose file was missing at export has no entry. */
  photoContents: Map<string, string>;
  unreadableRecordCount: number;
}

export const RECORD_SECTIONS = ['properties', 'notes', 'photos', 'publicData'] as const;
export type RecordSection = (typeof RECORD_SECTIONS)[number];

export type FileFailure =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'notAnExport'
  | 'wrongEncoding'
  | 'truncated'
  | 'invalidSyntax'
  | 'tooDeep'
  | 'newerVersion';

export type ImportRefusal =
  | { reason: FileFailure }
  | { reason: 'invalidField'; fieldName: string }
  | { reason: 'invalidRecord'; section: RecordSection; recordNumber: number };

export type ParseResult =
  { kind: 'parsed'; parsed: ParsedExport } | { kind: 'refused'; refusal: ImportRefusal };

/** A validated file without its photo contents, which are read again during the merge. */
export interface ValidatedFile extends Omit<ParsedExport, 'photoContents'> {
  document: PickedDocument;
  omittedPhotoCount: number;
}

export interface RefusedFile {
  fileName: string;
  refusal: ImportRefusal;
}

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  /** Records whose stored copy is the same or newer. */
  keptCount: number;
}

export interface ExportCoverage {
  exportedAt: string;
  partCount: number;
  missingPartNumbers: number[];
}

export interface ImportPreview {
  exports: ExportCoverage[];
  properties: ChangeCounts;
  notes: ChangeCounts;
  photos: ChangeCounts;
  replacesSettings: boolean;
  omittedPhotoCount: number;
  unreadableRecordCount: number;
}
