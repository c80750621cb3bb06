import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useAppContext';
import { useRefreshProperty } from '../../hooks/useRefreshProperty';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { MessageCard } from '../ui/MessageCard';

/** The one card that explains a missing or rejected ministry key. */
export function ApiKeyCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const refreshProperty = useRefreshProperty(propertyId);
  const status = useConnection((state) => state.apiKeyStatus);
  const isPublisherKey = useConnection((state) => state.apiKeySource === 'publisher');
  if (status !== 'missing' && status !== 'rejected') return null;

  const reason = isPublisherKey ? 'publisherRejected' : status;
  return (
    <MessageCard
      icon={status === 'missing' ? 'key-outline' : 'key-alert-outline'}
      tone={status === 'missing' ? 'accent' : 'negative'}
      title={t(`detail.apiKey.${reason}.title`)}
      message={t(`detail.apiKey.${reason}.message`)}
      action={{
        label: t(`detail.apiKey.${reason}.action`),
        onPress: () => (isPublisherKey ? void refreshProperty() : navigation.navigate('ApiKey')),
      }}
    />
  );
}
