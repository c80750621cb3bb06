import { omit } from 'es-toolkit';
import { z } from 'zod';
import { MAX_IMPORT_NESTING_DEPTH } from '../../config/limits';
import { RECORD_SECTIONS } from '../../types/backup.types';
import type { FileFailure, ParsedExport, ParseResult, RecordSection } from '../../types/backup.types';
import type { NotebookRecords } from '../../types/notebook.types';
import { FORMAT_VERSION } from '../records/recordSchemas';
import { APP_NAME, exportSchema, FORMAT_NAME, identitySchema } from './exportFormat';

/** The format name as it appears when a UTF-16 file is decoded as UTF-8. */
const UTF16_FORMAT_NAME = [...FORMAT_NAME].join('\0');

const recordPathSchema = z.tuple([z.enum(RECORD_SECTIONS), z.number()], z.unknown());

export function refuseFile(reason: FileFailure): ParseResult {
  return { kind: 'refused', refusal: { reason } };
}

function refuseRecord(section: RecordSection, index: number): ParseResult {
  return { kind: 'refused', refusal: { reason: 'invalidRecord', section, recordNumber: index + 1 } };
}

function refuseIssue(path: PropertyKey[]): ParseResult {
  const recordPath = recordPathSchema.safeParse(path).data;
  if (recordPath) return refuseRecord(recordPath[0], recordPath[1]);
  return { kind: 'refused', refusal: { reason: 'invalidField', fieldName: String(path[0]) } };
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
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

function toParsedExport(file: z.output<typeof exportSchema>): ParsedExport {
  const { exportedAt, partNumber, partCount, settings, properties, notes, photos, publicData } = file;
  return {
    exportedAt,
    partNumber,
    partCount,
    records: {
      settings,
      properties,
      notes,
      publicData,
      photos: photos.map((photo) => omit(photo, ['base64'])),
    },
    photoContents: new Map(photos.flatMap(({ id, base64 }) => (base64 === null ? [] : [[id, base64]]))),
    unreadableRecordCount: file.unreadableRecords.length,
  };
}

function validateRecords(json: unknown): ParseResult {
  const result = exportSchema.safeParse(json);
  if (!result.success) return refuseIssue(result.error.issues[0]?.path ?? []);

  const parsed = toParsedExport(result.data);
  for (const section of RECORD_SECTIONS) {
    const index = findInconsistentIndex(parsed.records, section);
    if (index !== -1) return refuseRecord(section, index);
  }
  return { kind: 'parsed', parsed };
}

function validateJson(json: unknown): ParseResult {
  if (exceedsDepth(json, MAX_IMPORT_NESTING_DEPTH)) return refuseFile('tooDeep');

  const identity = identitySchema.safeParse(json).data;
  if (!identity) return refuseFile('notAnExport');
  if (identity.formatVersion > FORMAT_VERSION) return refuseFile('newerVersion');
  if (identity.appName.normalize() !== APP_NAME) return refuseFile('wrongEncoding');
  return validateRecords(json);
}

export function parseExport(fileText: string): ParseResult {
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
  return validateJson(json);
}
