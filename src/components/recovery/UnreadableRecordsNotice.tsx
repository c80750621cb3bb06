import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotebook } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Notice } from '../ui/Notice';
import { UnreadableRecordsSheet } from './UnreadableRecordsSheet';

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const records = useNotebook((state) => state.unreadableRecords);
  const sheet = useDisclosure();
  // Not stored: each start reports the records again.
  const [isHidden, setIsHidden] = useState(false);
  if (records.length === 0) return null;

  function hideNotice(): void {
    sheet.close();
    setIsHidden(true);
  }

  return (
    <>
      {!isHidden && (
        <View className="pb-2">
          <Notice
            tone="accent"
            message={t('recovery.unreadable.notice', { count: records.length })}
            action={{ label: t('recovery.unreadable.open'), onPress: sheet.open }}
          />
        </View>
      )}
      <UnreadableRecordsSheet
        records={records}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onHide={hideNotice}
      />
    </>
  );
}
