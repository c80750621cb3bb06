import { z } from 'zod';
import {
  MAX_CAPTION_LENGTH,
  MAX_COMPARE_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PRICE_HISTORY_COUNT,
  MAX_SCORE_WEIGHT,
} from '../../config/limits';
import { LANGUAGES } from '../../i18n/language';
import { CHECKLIST_MARKS, CHECKLIST_TOPICS } from '../../types/checklist.types';
import { ADDRESS_ISSUES, LOCATION_PRECISIONS } from '../../types/location.types';
import {
  FACT_FIELDS,
  LAND_TENURES,
  type Note,
  type Photo,
  type Property,
  PROPERTY_STATUSES,
  STRUCTURES,
} from '../../types/property.types';
import { SCORE_AXES } from '../../types/score.types';
import { LIST_SORTS, type Settings } from '../../types/settings.types';
import { extractListingUrl } from '../listing/listingUrl';
import { idSchema, textSchema, timestampSchema } from './fieldSchemas';
import { getPhotoFileName } from './photoFileName';

export { publicDataSchema } from './publicDataSchemas';

/** The version of every stored value and of an export. */
export const FORMAT_VERSION = 1;

// These ranges are wider than the form's and independent of them. They keep every calculation finite,
// and a later change to a form rule cannot make a saved record unreadable.
const priceSchema = z.int().positive();
const feeSchema = z.int().nonnegative().nullable();
const floorSchema = z.int().min(-999).max(999).nullable();
const percentSchema = z.number().min(0).max(100);

const listingUrlSchema = textSchema.refine(
  (url) => extractListingUrl(url) === url,
  'listingUrl is not a normalised URL of a supported listing',
);

const timestampFields = { createdAt: timestampSchema, updatedAt: timestampSchema };

const priceEntrySchema = z.object({ id: idSchema, priceYen: priceSchema, recordedAt: timestampSchema });

export const propertySchema: z.ZodType<Property> = z
  .object({
    id: idSchema,
    name: textSchema.min(1),
    askingPriceYen: priceSchema,
    areaM2: z.number().min(1).max(10_000),
    builtYear: z.int().min(1800).max(9999),
    builtMonth: z.int().min(1).max(12).nullable(),
    floor: floorSchema,
    totalFloors: floorSchema,
    layout: textSchema.nullable(),
    structure: z.enum(STRUCTURES).nullable(),
    address: textSchema,
    station: textSchema.nullable(),
    walkMinutes: z.int().nonnegative().nullable(),
    mgmtFeeYen: feeSchema,
    repairFundYen: feeSchema,
    groundRentYen: feeSchema,
    landTenure: z.enum(LAND_TENURES).nullable(),
    prefectureCode: z
      .string()
      .regex(/^\d{2}$/)
      .nullable(),
    municipalityCode: z
      .string()
      .regex(/^\d{5}$/)
      .nullable(),
    municipalityName: textSchema.nullable(),
    town: textSchema.nullable(),
    lat: z.number().min(-85).max(85).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullable(),
    addressIssue: z.enum(ADDRESS_ISSUES).nullable(),
    listingUrl: listingUrlSchema.nullable(),
    autoFields: z.array(z.enum(FACT_FIELDS)).max(FACT_FIELDS.length),
    status: z.enum(PROPERTY_STATUSES),
    priceHistory: z.array(priceEntrySchema).min(1).max(MAX_PRICE_HISTORY_COUNT),
    checklist: z.partialRecord(z.enum(CHECKLIST_TOPICS), z.enum(CHECKLIST_MARKS)),
    rating: z.int().min(1).max(5).nullable(),
    ...timestampFields,
  })
  .refine(({ priceHistory, askingPriceYen }) => priceHistory.at(-1)?.priceYen === askingPriceYen, {
    path: ['priceHistory'],
    message: 'The last entry of priceHistory differs from askingPriceYen',
  });

export const noteSchema: z.ZodType<Note> = z.object({
  id: idSchema,
  propertyId: idSchema,
  text: z.string().max(MAX_NOTE_LENGTH),
  ...timestampFields,
});

/** `fileName` is determined by `id`, so it can name neither another directory nor another photo's file. */
export const photoSchema: z.ZodType<Photo> = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    fileName: textSchema,
    width: z.number().nonnegative(),
    height: z.number().nonnegative(),
    caption: z.string().max(MAX_CAPTION_LENGTH).nullable(),
    ...timestampFields,
  })
  .refine(({ id, fileName }) => fileName === getPhotoFileName(id), {
    path: ['fileName'],
    message: 'fileName does not match id',
  });

export const settingsSchema: z.ZodType<Settings> = z.object({
  weights: z.record(z.enum(SCORE_AXES), z.number().min(0).max(MAX_SCORE_WEIGHT)),
  compareIds: z.array(idSchema).max(MAX_COMPARE_COUNT),
  language: z.enum(LANGUAGES).nullable(),
  loan: z
    .object({
      annualRatePercent: percentSchema,
      termYears: z.number().min(1).max(100),
      downPaymentPercent: percentSchema,
    })
    .nullable(),
  listSort: z.enum(LIST_SORTS),
  lastExportedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
