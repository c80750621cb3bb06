import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Licences } from '../components/settings/Licences';
import { SourceCredits } from '../components/settings/SourceCredits';
import { FullDisclaimer, PrivacyStatement } from '../components/settings/Statements';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import type { ScreenProps } from '../types/navigation.types';

const TOPIC_COMPONENTS = {
  privacy: PrivacyStatement,
  disclaimer: FullDisclaimer,
  credits: SourceCredits,
  licences: Licences,
};

export function AboutScreen({ route }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  const TopicContent = TOPIC_COMPONENTS[topic];
  return (
    <StackScreen title={t(`about.titles.${topic}`)}>
      <ScrollBody>
        <TopicContent />
      </ScrollBody>
    </StackScreen>
  );
}
