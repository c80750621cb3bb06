import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarkTags } from '../components/checklist/MarkTags';
import { RatingInput } from '../components/checklist/RatingInput';
import { TopicRow } from '../components/checklist/TopicRow';
import { ActionBar } from '../components/ui/ActionBar';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DividedList } from '../components/ui/Divider';
import { GradientPanel } from '../components/ui/Gradient';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { countMarks } from '../domain/checklist/checklist';
import { useNotebook } from '../hooks/useAppContext';
import { CHECKLIST_GROUPS, CHECKLIST_TOPICS_BY_GROUP } from '../types/checklist.types';
import type { ScreenProps } from '../types/navigation.types';

export function ChecklistScreen({ route, navigation }: ScreenProps<'Checklist'>): ReactElement | null {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const property = useNotebook((state) => state.properties[propertyId]);
  if (property === undefined) return null;

  const { checklist, rating } = property;
  return (
    <StackScreen title={t('checklist.title')}>
      <ScrollBody>
        <GradientPanel className="items-center">
          <Text variant="cardTitle" tone="onPanel" numberOfLines={1}>
            {property.name}
          </Text>
          <RatingInput property={property} />
          <Text variant="caption" tone="onPanelMuted" className="text-center">
            {rating === null
              ? t('checklist.ratingPrompt')
              : `${t('checklist.rating')} · ${t('checklist.ratingValue', { rating })}`}
          </Text>
        </GradientPanel>
        <View className="flex-row flex-wrap items-center gap-1.5 px-1">
          <MarkTags checklist={checklist} />
          <Text variant="caption" tone="muted">
            {t('checklist.instruction')}
          </Text>
        </View>
        {CHECKLIST_GROUPS.map((group) => {
          const topics = CHECKLIST_TOPICS_BY_GROUP[group];
          const { checkedCount, topicCount } = countMarks(checklist, topics);
          return (
            <Section
              key={group}
              title={t(`checklist.groups.${group}`)}
              accessory={
                <Text variant="caption" tone="muted">
                  {t('checklist.progress', { checkedCount, topicCount })}
                </Text>
              }
            >
              <Card padding="rows">
                <DividedList>
                  {topics.map((topic) => (
                    <TopicRow key={topic} propertyId={propertyId} topic={topic} mark={checklist[topic]} />
                  ))}
                </DividedList>
              </Card>
            </Section>
          );
        })}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('detail.addNote')}
          variant="tonal"
          className="flex-1"
          onPress={() => navigation.navigate('Note', { propertyId })}
        />
        <Button label={t('common.done')} className="flex-1" onPress={() => navigation.goBack()} />
      </ActionBar>
    </StackScreen>
  );
}
