import type { CheckTopic, Flag } from '../../types/flag.types';
import type { IconName } from '../ui/Icon';

export const TOPIC_ICONS: Record<CheckTopic, IconName> = {
  water: 'home-flood',
  seismic: 'pulse',
  tenure: 'file-sign',
  reserve: 'piggy-bank-outline',
  taxArea: 'ruler-square',
};

export const FLAG_ICONS: Record<Flag['kind'], IconName> = {
  waterReach: TOPIC_ICONS.water,
  oldSeismicStandard: TOPIC_ICONS.seismic,
  uncertainSeismicStandard: TOPIC_ICONS.seismic,
  leasehold: TOPIC_ICONS.tenure,
  lowReserve: TOPIC_ICONS.reserve,
  nearTaxArea: TOPIC_ICONS.taxArea,
};
