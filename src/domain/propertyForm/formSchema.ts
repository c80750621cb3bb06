import { omit } from 'es-toolkit';
import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_LAYOUT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STATION_LENGTH,
} from '../../config/limits';
import type { Coordinates, Geocoder, TownMatch } from '../../types/location.types';
import {
  FACT_FIELDS,
  LAND_TENURES,
  PROPERTY_STATUSES,
  STRUCTURES,
  type PropertyDetails,
} from '../../types/property.types';
import { findCoordinatesIssue, resolveFormLocation } from '../address/locationForm';
import {
  parseDecimalInput,
  parseFloorInput,
  parseIntegerInput,
  parsePriceInput,
  parseYearInput,
  parseYenInput,
} from '../input/numberInput';
import { extractListingUrl } from '../listing/listingUrl';
import {
  AREA_RANGE_M2,
  FLOOR_RANGE,
  getBuiltYearRange,
  isInRange,
  MONTH_RANGE,
  MONTHLY_FEE_RANGE_YEN,
  PRICE_RANGE_YEN,
  TOTAL_FLOORS_RANGE,
  WALK_RANGE_MINUTES,
  type NumberRange,
} from '../property/propertyLimits';
import type { PropertyFormValues } from './formValues';
import { generateName } from './generatedName';

/** The `message` of every issue is one of these codes, which the screen translates. */
export const FORM_ERROR_CODES = [
  'nameTooLong',
  'priceRequired',
  'priceInvalid',
  'priceOutOfRange',
  'areaRequired',
  'areaInvalid',
  'areaOutOfRange',
  'yearRequired',
  'yearInvalid',
  'yearOutOfRange',
  'monthInvalid',
  'floorInvalid',
  'floorAboveTotal',
  'totalFloorsInvalid',
  'layoutTooLong',
  'addressTooLong',
  'coordinatesInvalid',
  'stationTooLong',
  'walkInvalid',
  'feeInvalid',
  'listingUrlInvalid',
] as const;
type FormErrorCode = (typeof FORM_ERROR_CODES)[number];

type PropertyFormSchema = z.ZodType<PropertyDetails, PropertyFormValues>;

type InputParser<Value> = (text: string) => Value | null;

/** Blank text becomes `null`. */
function createParsedField<Value>(parseInput: InputParser<Value>, errorCode: FormErrorCode) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseInput(text) !== null, errorCode)
    .transform(parseInput);
}

function createOptionalNumberField(
  parseInput: InputParser<number>,
  range: NumberRange,
  errorCode: FormErrorCode,
) {
  return createParsedField(parseInput, errorCode).refine(
    (value) => value === null || isInRange(value, range),
    errorCode,
  );
}

function createRequiredNumberField(
  parseInput: InputParser<number>,
  range: NumberRange,
  subject: 'price' | 'area' | 'year',
) {
  return createParsedField(parseInput, `${subject}Invalid`)
    .pipe(z.number(`${subject}Required` satisfies FormErrorCode))
    .refine((value) => isInRange(value, range), `${subject}OutOfRange` satisfies FormErrorCode);
}

function createTextField(maxLength: number, errorCode: FormErrorCode) {
  return z.string().trim().max(maxLength, errorCode);
}

function createFieldsSchema(today: Date) {
  const feeField = createOptionalNumberField(parseYenInput, MONTHLY_FEE_RANGE_YEN, 'feeInvalid');
  return z.object({
    name: createTextField(MAX_NAME_LENGTH, 'nameTooLong'),
    askingPriceYen: createRequiredNumberField(parsePriceInput, PRICE_RANGE_YEN, 'price'),
    areaM2: createRequiredNumberField(parseDecimalInput, AREA_RANGE_M2, 'area'),
    layout: createTextField(MAX_LAYOUT_LENGTH, 'layoutTooLong').transform((text) => text || null),
    builtYear: createRequiredNumberField(parseYearInput, getBuiltYearRange(today), 'year'),
    builtMonth: createOptionalNumberField(parseIntegerInput, MONTH_RANGE, 'monthInvalid'),
    // There is no floor 0.
    floor: createOptionalNumberField((text) => parseFloorInput(text) || null, FLOOR_RANGE, 'floorInvalid'),
    totalFloors: createOptionalNumberField(parseIntegerInput, TOTAL_FLOORS_RANGE, 'totalFloorsInvalid'),
    structure: z.enum(STRUCTURES).nullable(),
    address: createTextField(MAX_ADDRESS_LENGTH, 'addressTooLong'),
    coordinatesText: z.string(),
    selectedTown: z.custom<TownMatch | null>(),
    listingPin: z.custom<Coordinates | null>(),
    listingMunicipalityCode: z.string().nullable(),
    station: createTextField(MAX_STATION_LENGTH, 'stationTooLong').transform((text) => text || null),
    walkMinutes: createOptionalNumberField(parseIntegerInput, WALK_RANGE_MINUTES, 'walkInvalid'),
    mgmtFeeYen: feeField,
    repairFundYen: feeField,
    groundRentYen: feeField,
    landTenure: z.enum(LAND_TENURES).nullable(),
    listingUrl: createParsedField(extractListingUrl, 'listingUrlInvalid'),
    status: z.enum(PROPERTY_STATUSES),
    autoFields: z.array(z.enum(FACT_FIELDS)),
  });
}

/** By default zod skips a rule across fields while any field is invalid, which would hide its error. */
function createCrossFieldParams(
  path: keyof PropertyFormValues,
  inputFields: PropertyKey[],
  error: FormErrorCode,
) {
  const when = ({ issues }: z.core.ParsePayload): boolean =>
    !issues.some((issue) => inputFields.includes(issue.path?.[0] ?? ''));
  return { path: [path], error, when };
}

/** Validates the Edit form and turns it into what is saved, with the address geocoded. */
export function createPropertyFormSchema(geocoder: Geocoder, today: Date): PropertyFormSchema {
  return createFieldsSchema(today)
    .refine(
      ({ floor, totalFloors }) => floor === null || totalFloors === null || floor <= totalFloors,
      createCrossFieldParams('floor', ['floor', 'totalFloors'], 'floorAboveTotal'),
    )
    .refine(
      (values) => findCoordinatesIssue(geocoder, values) === null,
      createCrossFieldParams('coordinatesText', ['address'], 'coordinatesInvalid'),
    )
    .transform((values) => {
      const details = {
        ...omit(values, ['coordinatesText', 'selectedTown', 'listingPin', 'listingMunicipalityCode']),
        ...resolveFormLocation(geocoder, values),
      };
      return { ...details, name: details.name || generateName(details) };
    });
}
