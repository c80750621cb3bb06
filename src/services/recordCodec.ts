import { attempt } from 'es-toolkit';
import { z } from 'zod';
import {
  FORMAT_VERSION,
  noteSchema,
  photoSchema,
  propertySchema,
  publicDataSchema,
  settingsSchema,
} from '../domain/records/recordSchemas';
import type { Note, Photo, Property } from '../types/property.types';
import type { PublicData } from '../types/publicData.types';
import type { Settings } from '../types/settings.types';
import { StorageError } from '../utils/errors';

export interface RecordKind<Item> {
  keyPrefix: string;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
}

export const PROPERTY_KIND: RecordKind<Property> = {
  keyPrefix: 'property:',
  schema: propertySchema,
  getId: ({ id }) => id,
};
export const NOTE_KIND: RecordKind<Note> = { keyPrefix: 'note:', schema: noteSchema, getId: ({ id }) => id };
export const PHOTO_KIND: RecordKind<Photo> = {
  keyPrefix: 'photo:',
  schema: photoSchema,
  getId: ({ id }) => id,
};
export const PUBLIC_DATA_KIND: RecordKind<PublicData> = {
  keyPrefix: 'publicData:',
  schema: publicDataSchema,
  getId: ({ propertyId }) => propertyId,
};
export const SETTINGS_KIND: RecordKind<Settings> = {
  keyPrefix: 'settings',
  schema: settingsSchema,
  getId: () => '',
};

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

type DecodeResult<Data> = { data: Data } | { failure: 'corrupt' | 'newerVersion' };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeValue<Data>(rawValue: string, schema: z.ZodType<Data>): DecodeResult<Data> {
  const [, json] = attempt((): unknown => JSON.parse(rawValue));
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { failure: 'corrupt' };
  if (envelope.data.version > FORMAT_VERSION) return { failure: 'newerVersion' };
  const parsed = schema.safeParse(envelope.data.data);
  return parsed.success ? { data: parsed.data } : { failure: 'corrupt' };
}

export function getRecordKey<Item>(kind: RecordKind<Item>, record: Item): string {
  return kind.keyPrefix + kind.getId(record);
}

/** Validates first: a record that could not be read back must fail now, while the user still has the input. */
export function encodeRecord<Item>(kind: RecordKind<Item>, record: Item): string {
  const parsed = kind.schema.safeParse(record);
  if (parsed.success) return encodeValue(parsed.data);
  const message = `${getRecordKey(kind, record)} is invalid: ${z.prettifyError(parsed.error)}`;
  throw new StorageError('writeFailed', message);
}
