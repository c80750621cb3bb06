import { omit } from 'es-toolkit';
import type { z } from 'zod';
import { MAX_IMPORT_NESTING_DEPTH } from '../../config/limits';
import { RECORD_SECTIONS } from '../../types/backup.types';
import type { FileFailure, ParseResult, RecordSection } from '../../types/backup.types';
import type { NotebookRecords } from '../../types/notebook.types';
import { mapInSteps, runInSlices, type Steps } from '../../utils/timeSlices';
import { FORMAT_VERSION, noteSchema, propertySchema, publicDataSchema } from '../records/recordSchemas';
import { APP_NAME, exportedPhotoSchema, exportSchema, FORMAT_NAME, identitySchema } from './exportFormat';

/** The format name as it appears when a UTF-16 file is decoded as UTF-8. */
const UTF16_FORMAT_NAME = [...FORMAT_NAME].join('\0');

const RECORDS_PER_DEPTH_CHECK = 100;

export function refuseFile(reason: FileFailure): ParseResult {
  return { kind: 'refused', refusal: { reason } };
}

function refuseRecord(section: RecordSection, index: number): ParseResult {
  return { kind: 'refused', refusal: { reason: 'invalidRecord', section, recordNumber: index + 1 } };
}

function listChildren(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value) : [];
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Records lie two levels deep: in a list, in the file's object. */
function* isTooDeep(json: unknown): Steps<boolean> {
  const records = listChildren(json).flatMap(listChildren);
  const isRecordTooDeep = (record: unknown) => exceedsDepth(record, MAX_IMPORT_NESTING_DEPTH - 2);
  return (yield* mapInSteps(records, isRecordTooDeep, RECORDS_PER_DEPTH_CHECK)).includes(true);
}

/** Stops at the first invalid value, whose index is then the length of the result. */
function* parseUntilInvalid<Item>(values: unknown[], schema: z.ZodType<Item>): Steps<Item[]> {
  const items: Item[] = [];
  for (const value of values) {
    const result = schema.safeParse(value);
    if (!result.success) break;
    items.push(result.data);
    yield;
  }
  return items;
}

/** Returns the index of the first record that repeats an id or belongs to no property, or -1. */
function findInconsistentIndex(records: NotebookRecords, section: RecordSection): number {
  const propertyIds = new Set(records.properties.map(({ id }) => id));
  const seenIds = new Set<string>();
  return records[section].findIndex((record) => {
    const id = 'id' in record ? record.id : record.propertyId;
    const isDuplicate = seenIds.has(id);
    seenIds.add(id);
    return isDuplicate || ('propertyId' in record && !propertyIds.has(record.propertyId));
  });
}

function* validateRecords(file: z.output<typeof exportSchema>): Steps<ParseResult> {
  const photos = yield* parseUntilInvalid(file.photos, exportedPhotoSchema);
  const records: NotebookRecords = {
    settings: file.settings,
    properties: yield* parseUntilInvalid(file.properties, propertySchema),
    notes: yield* parseUntilInvalid(file.notes, noteSchema),
    publicData: yield* parseUntilInvalid(file.publicData, publicDataSchema),
    photos: yield* mapInSteps(photos, (photo) => omit(photo, ['base64'])),
  };
  for (const section of RECORD_SECTIONS) {
    const validCount = records[section].length;
    if (validCount < file[section].length) return refuseRecord(section, validCount);
    const index = findInconsistentIndex(records, section);
    if (index !== -1) return refuseRecord(section, index);
  }

  const { exportedAt, partNumber, partCount } = file;
  const photoContents = new Map(photos.flatMap(({ id, base64 }) => (base64 === null ? [] : [[id, base64]])));
  const unreadableRecordCount = file.unreadableRecords.length;
  return {
    kind: 'parsed',
    parsed: { exportedAt, partNumber, partCount, records, photoContents, unreadableRecordCount },
  };
}

function* validateJson(json: unknown): Steps<ParseResult> {
  if (yield* isTooDeep(json)) return refuseFile('tooDeep');

  const identity = identitySchema.safeParse(json).data;
  if (!identity) return refuseFile('notAnExport');
  if (identity.formatVersion > FORMAT_VERSION) return refuseFile('newerVersion');
  if (identity.appName.normalize() !== APP_NAME) return refuseFile('wrongEncoding');

  const file = exportSchema.safeParse(json);
  if (file.success) return yield* validateRecords(file.data);
  return {
    kind: 'refused',
    refusal: { reason: 'invalidField', fieldName: String(file.error.issues[0]?.path[0]) },
  };
}

function* parseText(fileText: string): Steps<ParseResult> {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return refuseFile('empty');
  if (!text.includes(FORMAT_NAME)) {
    return refuseFile(text.includes(UTF16_FORMAT_NAME) ? 'wrongEncoding' : 'notAnExport');
  }

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    // A JSON parser that recurses reports deep nesting as a RangeError.
    if (error instanceof RangeError) return refuseFile('tooDeep');
    return refuseFile(text.startsWith('{') && !text.endsWith('}') ? 'truncated' : 'invalidSyntax');
  }
  yield;
  return yield* validateJson(json);
}

export function parseExport(fileText: string): Promise<ParseResult> {
  return runInSlices(parseText(fileText));
}
