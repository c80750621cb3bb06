import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../components/backup/ExportRow';
import { ABOUT_TOPICS } from '../components/settings/aboutTopics';
import { ClearCacheRow } from '../components/settings/ClearCacheRow';
import { LanguageRow } from '../components/settings/LanguageRow';
import { WeightsCard } from '../components/settings/WeightsCard';
import { Card } from '../components/ui/Card';
import { DividedList } from '../components/ui/Divider';
import { Footnote } from '../components/ui/Footnote';
import { ListRow } from '../components/ui/ListRow';
import { ScrollBody, TabScreen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useConnection, useServices } from '../hooks/useAppContext';
import { useLoan } from '../hooks/useLoan';
import { useRootNavigation } from '../hooks/useRootNavigation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { appVersion, publisherApiKey } = useServices().buildConfig;
  const apiKeyStatus = useConnection((state) => state.apiKeyStatus);
  const loanSummary = useLoan().summary;
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollBody>
        <WeightsCard />
        <Card padding="rows">
          <DividedList>
            <LanguageRow />
            <ListRow
              icon="bank-outline"
              title={t('settings.loan.title')}
              subtitle={loanSummary}
              onPress={() => navigation.navigate('Loan')}
            />
            {publisherApiKey === null && (
              <ListRow
                icon="key-outline"
                tone={apiKeyStatus === 'missing' || apiKeyStatus === 'rejected' ? 'accent' : 'neutral'}
                title={t('settings.apiKey.title')}
                subtitle={t(`settings.apiKey.status.${apiKeyStatus}`)}
                onPress={() => navigation.navigate('ApiKey')}
              />
            )}
          </DividedList>
        </Card>
        <Card padding="rows">
          <DividedList>
            <ExportRow />
            <ListRow
              icon="import"
              title={t('backup.import.title')}
              subtitle={t('backup.import.subtitle')}
              onPress={() => navigation.navigate('Import')}
            />
            <ClearCacheRow />
          </DividedList>
        </Card>
        <Footnote icon="alert-outline" text={t('backup.export.uninstallWarning')} />
        <Card padding="rows">
          <DividedList>
            {ABOUT_TOPICS.map(({ topic, icon }) => (
              <ListRow
                key={topic}
                icon={icon}
                title={t(`about.titles.${topic}`)}
                subtitle={t(`about.subtitles.${topic}`)}
                onPress={() => navigation.navigate('About', { topic })}
              />
            ))}
          </DividedList>
        </Card>
        <Text variant="caption" tone="muted" className="text-center">
          {t('common.appName')} · {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollBody>
    </TabScreen>
  );
}
