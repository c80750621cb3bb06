import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMissingInput } from '../../domain/flags/describeFlag';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CheckResults } from '../../types/flag.types';
import type { PublicData } from '../../types/publicData.types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { TOPIC_ICONS } from './flagIcons';

interface UnknownChecksProps {
  publicData: PublicData;
  unknownChecks: CheckResults['unknownChecks'];
}

export function UnknownChecks({ publicData, unknownChecks }: UnknownChecksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasEditableInput = unknownChecks.some(({ missingInput }) => missingInput !== 'hazardData');
  return (
    <Section title={t('flags.unknownTitle')}>
      <Card padding="rows">
        <DividedList>
          {unknownChecks.map(({ topic, missingInput }) => (
            <ListRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`flags.topics.${topic}`)}
              subtitle={describeMissingInput(missingInput, publicData, t)}
            />
          ))}
        </DividedList>
        {hasEditableInput && (
          <Button
            isCompact
            variant="tonal"
            icon="pencil-outline"
            label={t('flags.addDetails')}
            onPress={() =>
              navigation.navigate('Edit', { mode: 'existing', propertyId: publicData.propertyId })
            }
            className="mb-3 mt-1"
          />
        )}
      </Card>
    </Section>
  );
}
