import type { ScoreAxis } from '../../types/score.types';
import type { IconName } from '../ui/Icon';

export const AXIS_ICONS: Record<ScoreAxis, IconName> = {
  value: 'currency-jpy',
  building: 'domain',
  location: 'train',
  disaster: 'shield-outline',
};
