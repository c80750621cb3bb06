import { useTranslation } from 'react-i18next';
import { MAX_ADDRESS_LENGTH, MAX_LAYOUT_LENGTH, MAX_NAME_LENGTH, MAX_STATION_LENGTH } from '../config/limits';
import {
  AREA_RANGE_M2,
  FLOOR_RANGE,
  getBuiltYearRange,
  MONTHLY_FEE_RANGE_YEN,
  PRICE_RANGE_YEN,
  TOTAL_FLOORS_RANGE,
  WALK_RANGE_MINUTES,
} from '../domain/property/propertyLimits';
import { FORM_ERROR_CODES } from '../domain/propertyForm/formSchema';
import { useServices } from './useAppContext';
import { useFormatter } from './useFormatter';

/** Translates the message of an issue from the property form's schema. */
export function useFormErrorMessage(issueMessage: string | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatPrice, formatYen } = useFormatter();
  const { clock } = useServices();
  const errorCode = FORM_ERROR_CODES.find((code) => code === issueMessage);
  if (errorCode === undefined) return undefined;

  return t(`edit.errors.${errorCode}`, {
    area: AREA_RANGE_M2,
    year: getBuiltYearRange(clock.getNow()),
    totalFloors: TOTAL_FLOORS_RANGE,
    walk: WALK_RANGE_MINUTES,
    minPrice: formatPrice(PRICE_RANGE_YEN.min),
    maxPrice: formatPrice(PRICE_RANGE_YEN.max),
    maxFee: formatYen(MONTHLY_FEE_RANGE_YEN.max),
    maxFloor: FLOOR_RANGE.max,
    maxBasement: -FLOOR_RANGE.min,
    maxNameLength: MAX_NAME_LENGTH,
    maxLayoutLength: MAX_LAYOUT_LENGTH,
    maxAddressLength: MAX_ADDRESS_LENGTH,
    maxStationLength: MAX_STATION_LENGTH,
  });
}
