import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFlag } from '../../domain/flags/describeFlag';
import { useFormatter } from '../../hooks/useFormatter';
import type { Flag } from '../../types/flag.types';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { FLAG_ICONS } from './flagIcons';

export function FlagExplanation({ flag }: { flag: Flag }): ReactElement {
  const { t } = useTranslation();
  const { title, reason, question } = describeFlag(flag, t, useFormatter());
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FLAG_ICONS[flag.kind]} tone="accent" />
        <Text variant="cardTitle" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{reason}</Text>
      <View className="gap-1 rounded-field bg-field p-3.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name="chat-question-outline" size={16} color="accentText" />
          <Text variant="caption" isBold tone="accentText">
            {t('flags.question')}
          </Text>
        </View>
        <Text selectable tone="heading">
          {question}
        </Text>
      </View>
    </Card>
  );
}
