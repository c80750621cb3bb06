import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_RATING } from '../../config/limits';
import { countMarks } from '../../domain/checklist/checklist';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Property } from '../../types/property.types';
import { LinkCard } from '../ui/LinkCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { MarkTags } from './MarkTags';

export function ChecklistCard({ property: { id, checklist, rating } }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { checkedCount, topicCount } = countMarks(checklist);
  return (
    <LinkCard
      title={t('checklist.title')}
      accessory={rating !== null && <Tag tone="accent" icon="star" label={`${rating}/${MAX_RATING}`} />}
      onPress={() => navigation.navigate('Checklist', { propertyId: id })}
    >
      {checkedCount === 0 ? (
        <Text tone="muted">{t('checklist.prompt', { topicCount })}</Text>
      ) : (
        <>
          <ProgressBar percent={(checkedCount / topicCount) * 100} />
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text variant="caption" tone="muted" className="grow">
              {t('checklist.progress', { checkedCount, topicCount })}
            </Text>
            <View className="flex-row gap-1.5">
              <MarkTags checklist={checklist} />
            </View>
          </View>
        </>
      )}
    </LinkCard>
  );
}
