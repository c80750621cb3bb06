import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SHADOWS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { ActionSheet } from '../ui/OptionSheet';

export function AddButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const sheet = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('list.add')}
        onPress={sheet.open}
        className="absolute bottom-4 right-5 h-[58px] w-[58px] items-center justify-center rounded-full border-4 border-accent bg-card active:bg-accent-soft"
        style={SHADOWS.floating}
      >
        <Icon name="plus" size={30} />
      </Pressable>
      <ActionSheet
        title={t('list.add')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          {
            icon: 'link-variant',
            title: t('list.pasteUrl'),
            subtitle: t('list.pasteUrlHint'),
            onPress: () => navigation.navigate('AddFromUrl'),
          },
          {
            icon: 'pencil-outline',
            title: t('list.enterManually'),
            subtitle: t('list.enterManuallyHint'),
            onPress: () => navigation.navigate('Edit', { mode: 'manual' }),
          },
        ]}
      />
    </>
  );
}
