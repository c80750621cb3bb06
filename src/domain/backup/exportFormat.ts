import { z } from 'zod';
import { MAX_EXPORT_PART_COUNT } from '../../config/limits';
import { FORMAT_VERSION, photoSchema, settingsSchema } from '../records/recordSchemas';

export const FORMAT_NAME = 'sumikurabe-export';

/** Non-ASCII on purpose: it changes when an editor re-saves the file in an encoding other than UTF-8. */
export const APP_NAME = '住みくらべ';

/** The fields that every format version keeps. */
export const identitySchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
  appName: z.string(),
});

// z.base64() decodes with atob. A quantified pattern would overflow the regex stack on a photo's length.
export const exportedPhotoSchema = photoSchema.and(z.object({ base64: z.base64().nullable() }));

/** Records are validated one at a time, so that a large file does not block the thread. */
const recordListSchema = z.array(z.unknown());

/** `scores` and `notices` are written for human readers and are not imported. */
export const exportSchema = z
  .object({
    formatVersion: z.literal(FORMAT_VERSION),
    exportedAt: z.iso.datetime(),
    partNumber: z.int().positive(),
    partCount: z.int().max(MAX_EXPORT_PART_COUNT),
    settings: settingsSchema.nullable(),
    properties: recordListSchema,
    notes: recordListSchema,
    photos: recordListSchema,
    publicData: recordListSchema,
    unreadableRecords: z.array(z.unknown()).catch([]),
  })
  .refine(({ partNumber, partCount }) => partNumber <= partCount, { path: ['partNumber'] });
