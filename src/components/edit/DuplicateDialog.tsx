import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { DuplicatePrompt } from '../../hooks/useSaveProperty';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function DuplicateDialog({ prompt }: { prompt: DuplicatePrompt }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { property, reason } = prompt;
  return (
    <Dialog
      isOpen
      icon="content-duplicate"
      title={t(`edit.duplicate.${reason}.title`)}
      message={t(`edit.duplicate.${reason}.message`, {
        name: property.name,
        price: formatPrice(property.askingPriceYen),
      })}
      onClose={prompt.dismiss}
    >
      <Button label={t('edit.duplicate.openExisting')} onPress={prompt.openExisting} />
      <Button
        variant="outline"
        label={t('edit.duplicate.saveAnyway')}
        onPress={() => void prompt.saveAnyway()}
      />
      <Button variant="tonal" label={t('common.cancel')} onPress={prompt.dismiss} />
    </Dialog>
  );
}
