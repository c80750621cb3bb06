import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientPanel } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { AboutCard } from './AboutCard';

const PRIVACY_SECTIONS = [
  { key: 'ministry', icon: 'bank-outline' },
  { key: 'listing', icon: 'link-variant' },
  { key: 'others', icon: 'eye-off-outline' },
  { key: 'permissions', icon: 'camera-outline' },
  { key: 'copies', icon: 'export-variant' },
] as const;

const DISCLAIMER_SECTIONS = [
  { key: 'operator', icon: 'account-outline' },
  { key: 'prices', icon: 'currency-jpy' },
  { key: 'hazards', icon: 'map-outline' },
  { key: 'costs', icon: 'calculator-variant-outline' },
  { key: 'disclosure', icon: 'file-sign' },
] as const;

function LeadPanel({ text }: { text: string }): ReactElement {
  return (
    <GradientPanel>
      <Text variant="cardTitle" tone="onPanel">
        {text}
      </Text>
    </GradientPanel>
  );
}

export function PrivacyStatement(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LeadPanel text={t('about.privacy.lead')} />
      {PRIVACY_SECTIONS.map(({ key, icon }) => (
        <AboutCard
          key={key}
          icon={icon}
          title={t(`about.privacy.${key}.title`)}
          body={t(`about.privacy.${key}.body`)}
        />
      ))}
    </>
  );
}

export function FullDisclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LeadPanel text={t('common.disclaimer')} />
      {DISCLAIMER_SECTIONS.map(({ key, icon }) => (
        <AboutCard
          key={key}
          icon={icon}
          title={t(`about.disclaimer.${key}.title`)}
          body={t(`about.disclaimer.${key}.body`)}
        />
      ))}
    </>
  );
}
