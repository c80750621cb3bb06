import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINISTRY_HOME_URL } from '../../config/ministryLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MINISTRY_API_NOTICE, MINISTRY_PROCESSING_NOTICE, MINISTRY_SOURCE } from '../../i18n/credits';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { AboutCard } from './AboutCard';

const TOWN_TABLE_CREDIT =
  '「大字・町丁目レベル位置参照情報\u3000国土交通省」（2025年、19.0b版、https://nlftp.mlit.go.jp/isj/ ）をもとに Sumikurabe が加工して作成';

function VerbatimCredits({ lines }: { lines: string[] }): ReactElement {
  return (
    <View className="gap-2 rounded-field bg-field p-3.5">
      {lines.map((line) => (
        <Text key={line} variant="caption" accessibilityLanguage="ja">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function SourceCredits(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <>
      <AboutCard icon="bank-outline" title={t('about.credits.libraryTitle')} body={t('common.credit')}>
        <Text>{t('about.credits.apiNotice')}</Text>
        <VerbatimCredits lines={[MINISTRY_API_NOTICE, MINISTRY_SOURCE, MINISTRY_PROCESSING_NOTICE]} />
        <TextLink
          label={t('about.credits.libraryLink')}
          icon="open-in-new"
          className="-mb-2"
          onPress={() => openUrl(MINISTRY_HOME_URL)}
        />
      </AboutCard>
      <AboutCard
        icon="map-marker-outline"
        title={t('about.credits.townsTitle')}
        body={t('about.credits.towns')}
      >
        <VerbatimCredits lines={[TOWN_TABLE_CREDIT]} />
      </AboutCard>
      <AboutCard
        icon="link-variant"
        title={t('about.credits.listingsTitle')}
        body={t('about.credits.listings')}
      />
    </>
  );
}
