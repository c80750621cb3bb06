import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useNotebook } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRunAction } from '../../hooks/useRunAction';
import { LANGUAGES } from '../../i18n/language';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const runAction = useRunAction();
  const sheet = useDisclosure();
  const choice = useNotebook((state) => state.settings.language) ?? 'system';
  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${choice}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('settings.language.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={CHOICES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={choice}
        onChange={(value) =>
          void runAction(() => updateSettings({ language: value === 'system' ? null : value }))
        }
      />
    </>
  );
}
