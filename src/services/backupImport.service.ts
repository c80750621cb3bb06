import { sortBy } from 'es-toolkit';
import { MAX_IMPORT_FILE_BYTES } from '../config/limits';
import { parseExport, refuseFile } from '../domain/backup/parseExport';
import type { ParseResult, RefusedFile, ValidatedFile } from '../types/backup.types';
import type { PickedDocument } from '../types/device.types';
import type { NotebookActions } from '../types/stores.types';

interface ValidationResult {
  /** Oldest export first, each in part order. */
  files: ValidatedFile[];
  refusedFiles: RefusedFile[];
}

/** Called with the 1-based number of the file that is about to be read. */
type ProgressListener = (fileNumber: number) => void;

async function readExport(document: PickedDocument): Promise<ParseResult> {
  if (document.byteCount > MAX_IMPORT_FILE_BYTES) return refuseFile('tooLarge');

  const text = await document.readText().catch(() => null);
  if (text === null) return refuseFile('unreadable');
  // `byteCount` is 0 when the document provider states no size.
  return text.length > MAX_IMPORT_FILE_BYTES ? refuseFile('tooLarge') : parseExport(text);
}

/** Reads one file at a time and discards its photo contents, so memory does not grow with the part count. */
export async function validateDocuments(
  documents: PickedDocument[],
  onProgress: ProgressListener,
): Promise<ValidationResult> {
  const files: ValidatedFile[] = [];
  const refusedFiles: RefusedFile[] = [];
  for (const [index, document] of documents.entries()) {
    onProgress(index + 1);
    const result = await readExport(document);
    if (result.kind === 'refused') {
      refusedFiles.push({ fileName: document.fileName, refusal: result.refusal });
      continue;
    }
    const { photoContents, ...parsed } = result.parsed;
    files.push({ ...parsed, document, omittedPhotoCount: parsed.records.photos.length - photoContents.size });
  }
  return { files: sortBy(files, ['exportedAt', 'partNumber']), refusedFiles };
}

/** Files that were merged before a rejection stay merged. Repeating the call is safe and completes the rest. */
export async function mergeFiles(
  files: ValidatedFile[],
  mergeRecords: NotebookActions['mergeRecords'],
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, { document }] of files.entries()) {
    onProgress(index + 1);
    const result = await readExport(document);
    if (result.kind === 'refused') {
      throw new Error(`Validated file ${index + 1} was refused on its second read: ${result.refusal.reason}`);
    }
    await mergeRecords(result.parsed.records, result.parsed.photoContents);
  }
}
