import { z } from 'zod';
import { HAZARD_KINDS, HAZARD_LEVELS, type HazardZone } from '../../types/hazard.types';
import { PRICE_CLASSES, type PriceEstimate } from '../../types/market.types';
import { STRUCTURES } from '../../types/property.types';
import type { PublicData } from '../../types/publicData.types';
import { idSchema, textSchema, timestampSchema } from './fieldSchemas';

const MAX_LIST_LENGTH = 100;

const levelSchema = z.literal(HAZARD_LEVELS).nullable();
const amountSchema = z.number().positive();
const fetchedAtSchema = timestampSchema.nullable();
export const quarterSchema = z.string().regex(/^\d{4}Q[1-4]$/);

export const saleSchema = z.object({
  priceClass: z.enum(PRICE_CLASSES),
  district: textSchema,
  priceYen: amountSchema,
  areaM2: amountSchema,
  builtYear: z.int(),
  quarter: quarterSchema,
  layout: textSchema.nullable(),
  structure: z.enum(STRUCTURES).nullable(),
  isRenovated: z.boolean().nullable(),
});

const estimateSchema: z.ZodType<PriceEstimate> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('available'),
    priceYen: amountSchema,
    lowYen: amountSchema,
    highYen: amountSchema,
  }),
  z.object({ kind: z.literal('tooFewSales') }),
  z.object({ kind: z.literal('outsideDataRange') }),
]);

const marketSchema = z.object({
  state: z.enum(['pending', 'error', 'ok', 'insufficient']),
  fetchedAt: fetchedAtSchema,
  medianUnitPriceYen: amountSchema.nullable(),
  comparableCount: z.int().nonnegative(),
  priceClass: z.enum(PRICE_CLASSES).nullable(),
  trend: z
    .array(z.object({ quarter: quarterSchema, medianUnitPriceYen: amountSchema.nullable() }))
    .max(MAX_LIST_LENGTH),
  estimate: estimateSchema.nullable(),
  closestSales: z.array(saleSchema).max(MAX_LIST_LENGTH),
});

export const zoningReadingSchema = z.object({
  useDistrictId: z.int().nullable(),
  useDistrict: textSchema.nullable(),
  buildingCoverage: z.number().nullable(),
  floorAreaRatio: z.number().nullable(),
});

const zoneSchema: z.ZodType<HazardZone> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('outside') }),
  z.object({ kind: z.literal('depth'), minDepthM: z.number(), maxDepthM: z.number().nullable() }),
  z.object({ kind: z.literal('landslide'), isSpecialWarning: z.boolean(), isDesignated: z.boolean() }),
  z.object({ kind: z.literal('liquefaction') }),
  z.object({ kind: z.literal('unclassified') }),
  z.object({ kind: z.literal('notCovered') }),
]);

export const hazardReadingSchema = z.object({
  hazard: z.enum(HAZARD_KINDS),
  level: levelSchema,
  label: textSchema,
  zone: zoneSchema,
});

const hazardInfoSchema = hazardReadingSchema.extend({
  state: z.enum(['pending', 'error', 'ok', 'notCovered']),
  fetchedAt: fetchedAtSchema,
  zone: zoneSchema.nullable(),
  nearby: z.object({ worstLevel: levelSchema, isComplete: z.boolean() }).nullable(),
});

export const publicDataSchema: z.ZodType<PublicData> = z.object({
  propertyId: idSchema,
  marketKey: z.string(),
  pointKey: textSchema,
  market: marketSchema,
  zoning: zoningReadingSchema.extend({
    state: z.enum(['pending', 'error', 'ok']),
    fetchedAt: fetchedAtSchema,
  }),
  hazards: z.record(z.enum(HAZARD_KINDS), hazardInfoSchema),
  updatedAt: timestampSchema,
});
