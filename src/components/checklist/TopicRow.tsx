import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useActions } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import { CHECKLIST_MARKS, type ChecklistMark, type ChecklistTopic } from '../../types/checklist.types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MARK_STYLES = {
  good: { icon: 'thumb-up-outline', checkedIcon: 'thumb-up', checkedClass: 'bg-positive' },
  concern: { icon: 'alert-outline', checkedIcon: 'alert', checkedClass: 'bg-negative' },
} as const;

interface TopicRowProps {
  propertyId: string;
  topic: ChecklistTopic;
  mark: ChecklistMark | undefined;
}

/** Pressing the checked mark again clears it. */
export const TopicRow = memo(function TopicRow({ propertyId, topic, mark }: TopicRowProps): ReactElement {
  const { t } = useTranslation();
  const { setChecklistMark } = useActions();
  const runAction = useRunAction();
  const name = t(`checklist.topics.${topic}`);
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <View className="flex-1">
        <Text isBold>{name}</Text>
        <Text variant="caption" tone="muted">
          {t(`checklist.hints.${topic}`)}
        </Text>
      </View>
      <View className="flex-row rounded-full bg-field">
        {CHECKLIST_MARKS.map((option) => {
          const { icon, checkedIcon, checkedClass } = MARK_STYLES[option];
          const isChecked = option === mark;
          return (
            <Pressable
              key={option}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={t(`checklist.markLabels.${option}`, { topic: name })}
              onPress={() =>
                void runAction(() => setChecklistMark(propertyId, topic, isChecked ? null : option))
              }
              className={`h-11 w-12 items-center justify-center rounded-full active:opacity-60 ${isChecked ? checkedClass : 'bg-field'}`}
            >
              <Icon name={isChecked ? checkedIcon : icon} size={20} color={isChecked ? 'card' : 'muted'} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
});
