import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import iconLicence from '../../assets/licences/MaterialDesignIcons-Apache.json';
import fontLicence from '../../assets/licences/NotoSansJP-OFL.json';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { AboutCard } from './AboutCard';

interface LicenceCardProps {
  icon: IconName;
  title: string;
  body: string;
  paragraphs: string[];
}

function LicenceCard({ paragraphs, ...cardProps }: LicenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, open, close } = useDisclosure();
  return (
    <AboutCard {...cardProps}>
      <TextLink
        label={t(isOpen ? 'about.licences.hide' : 'about.licences.show')}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        className="-my-2"
        onPress={isOpen ? close : open}
      />
      {isOpen &&
        paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="caption" tone="muted">
            {paragraph}
          </Text>
        ))}
    </AboutCard>
  );
}

export function Licences(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LicenceCard
        icon="format-font"
        title="Noto Sans JP"
        body={t('about.licences.font')}
        paragraphs={fontLicence}
      />
      <LicenceCard
        icon="shape-outline"
        title="Material Design Icons"
        body={t('about.licences.icons')}
        paragraphs={iconLicence}
      />
    </>
  );
}
