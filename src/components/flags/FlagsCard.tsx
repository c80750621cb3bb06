import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFlag, describeUnknownChecks } from '../../domain/flags/describeFlag';
import { runChecks } from '../../domain/flags/flags';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { Icon } from '../ui/Icon';
import { LinkCard } from '../ui/LinkCard';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { FLAG_ICONS } from './flagIcons';

export function FlagsCard({
  assessment: { property, publicData },
}: {
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const { flags, unknownChecks } = runChecks(property, publicData);
  return (
    <LinkCard
      title={t('flags.title')}
      accessory={flags.length > 0 && <Tag label={String(flags.length)} tone="accent" />}
      onPress={() => navigation.navigate('Flags', { propertyId: property.id })}
    >
      {flags.map((flag) => (
        <View key={flag.kind} className="flex-row gap-2.5">
          <Icon name={FLAG_ICONS[flag.kind]} size={20} color="accentText" />
          <Text className="flex-1">{describeFlag(flag, t, formatter).title}</Text>
        </View>
      ))}
      {unknownChecks.length > 0 && (
        <View className="flex-row gap-2.5">
          <Icon name="help-circle-outline" size={20} color="muted" />
          <Text tone="muted" className="flex-1">
            {describeUnknownChecks(unknownChecks, t)}
          </Text>
        </View>
      )}
      {flags.length === 0 && unknownChecks.length === 0 && <Text tone="muted">{t('flags.noFlags')}</Text>}
    </LinkCard>
  );
}
