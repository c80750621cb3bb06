import type { RootStackParamList } from '../../types/navigation.types';
import type { IconName } from '../ui/Icon';

export const ABOUT_TOPICS: { topic: RootStackParamList['About']['topic']; icon: IconName }[] = [
  { topic: 'privacy', icon: 'lock-outline' },
  { topic: 'disclaimer', icon: 'information-outline' },
  { topic: 'credits', icon: 'database-outline' },
  { topic: 'licences', icon: 'file-document-outline' },
];
