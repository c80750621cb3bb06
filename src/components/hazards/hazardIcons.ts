import type { HazardKind } from '../../types/hazard.types';
import type { IconName } from '../ui/Icon';

export const HAZARD_ICONS: Record<HazardKind, IconName> = {
  flood: 'home-flood',
  stormSurge: 'weather-hurricane',
  landslide: 'landslide-outline',
  tsunami: 'tsunami',
  liquefaction: 'water-alert-outline',
};
