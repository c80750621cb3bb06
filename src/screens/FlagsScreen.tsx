import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagExplanation } from '../components/flags/FlagExplanation';
import { TOPIC_ICONS } from '../components/flags/flagIcons';
import { UnknownChecks } from '../components/flags/UnknownChecks';
import { Disclaimer } from '../components/property/Disclaimer';
import { Card } from '../components/ui/Card';
import { DividedList } from '../components/ui/Divider';
import { Footnote } from '../components/ui/Footnote';
import { ListRow } from '../components/ui/ListRow';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { THRESHOLDS_COMPILED_ON } from '../config/thresholds';
import { runChecks } from '../domain/flags/flags';
import { useAssessment } from '../hooks/useAssessment';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../types/navigation.types';

export function FlagsScreen({ route }: ScreenProps<'Flags'>): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const assessment = useAssessment(route.params.propertyId);
  if (assessment === null) return null;

  const { property, publicData } = assessment;
  const { flags, unknownChecks, notFlaggedTopics } = runChecks(property, publicData);
  return (
    <StackScreen title={t('flags.title')}>
      <ScrollBody>
        <Text tone="muted" className="px-1">
          {property.name}
        </Text>
        {flags.map((flag) => (
          <FlagExplanation key={flag.kind} flag={flag} />
        ))}
        {unknownChecks.length > 0 && <UnknownChecks publicData={publicData} unknownChecks={unknownChecks} />}
        {notFlaggedTopics.length > 0 && (
          <Section title={t('flags.notFlaggedTitle')}>
            <Card padding="rows">
              <DividedList>
                {notFlaggedTopics.map((topic) => (
                  <ListRow
                    key={topic}
                    icon={TOPIC_ICONS[topic]}
                    title={t(`flags.topics.${topic}`)}
                    subtitle={t(`flags.notFlagged.${topic}`)}
                  />
                ))}
              </DividedList>
            </Card>
          </Section>
        )}
        <Footnote
          icon="information-outline"
          text={t('flags.scope', { date: formatter.formatDate(THRESHOLDS_COMPILED_ON) })}
        />
        <Disclaimer />
      </ScrollBody>
    </StackScreen>
  );
}
