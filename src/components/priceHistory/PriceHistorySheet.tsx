import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunAction } from '../../hooks/useRunAction';
import type { PriceEntry } from '../../types/property.types';
import { ConfirmDialog } from '../ui/Dialog';
import { DividedList } from '../ui/Divider';
import { Footnote } from '../ui/Footnote';
import { IconButton } from '../ui/IconButton';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PriceChangeTag } from './PriceChangeTag';

interface PriceHistoryProps {
  propertyId: string;
  priceHistory: PriceEntry[];
}

interface PriceEntryRowProps {
  entry: PriceEntry;
  previousEntry: PriceEntry | undefined;
  /** Absent for the only entry, which cannot be removed. */
  onRemove: (() => void) | undefined;
}

function PriceEntryRow({ entry, previousEntry, onRemove }: PriceEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatter();
  const price = formatPrice(entry.priceYen);
  const date = formatDate(entry.recordedAt);
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2.5">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="cardTitle">{price}</Text>
          {previousEntry && <PriceChangeTag differenceYen={entry.priceYen - previousEntry.priceYen} />}
        </View>
        <Text variant="caption" tone="muted">
          {previousEntry ? date : t('priceHistory.firstRecorded', { date })}
        </Text>
      </View>
      {onRemove && (
        <View className="-mr-2">
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('priceHistory.remove.label', { price, date })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

function RemoveEntryDialog({
  propertyId,
  priceHistory,
  entry,
  onClose,
}: PriceHistoryProps & { entry: PriceEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatter();
  const { removePriceEntry } = useActions();
  const runAction = useRunAction();
  const restoredEntry = entry.id === priceHistory.at(-1)?.id ? priceHistory.at(-2) : undefined;
  const entryText = { price: formatPrice(entry.priceYen), date: formatDate(entry.recordedAt) };
  const message = restoredEntry
    ? t('priceHistory.remove.latestMessage', {
        ...entryText,
        previousPrice: formatPrice(restoredEntry.priceYen),
      })
    : t('priceHistory.remove.message', entryText);
  return (
    <ConfirmDialog
      isOpen
      title={t('priceHistory.remove.title')}
      message={message}
      confirmLabel={t('priceHistory.remove.confirm')}
      onClose={onClose}
      onConfirm={() => void runAction(() => removePriceEntry(propertyId, entry.id))}
    />
  );
}

/** Lists every recorded price, newest first. */
export function PriceHistorySheet({
  propertyId,
  priceHistory,
  ...sheetProps
}: PriceHistoryProps & Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation();
  const [entryToRemove, setEntryToRemove] = useState<PriceEntry | null>(null);
  const isRemovable = priceHistory.length > 1;
  const rows = priceHistory.map((entry, index) => (
    <PriceEntryRow
      key={entry.id}
      entry={entry}
      previousEntry={priceHistory[index - 1]}
      onRemove={isRemovable ? () => setEntryToRemove(entry) : undefined}
    />
  ));
  return (
    <>
      <Sheet title={t('priceHistory.title')} {...sheetProps}>
        <DividedList>{rows.reverse()}</DividedList>
        {isRemovable && <Footnote icon="information-outline" text={t('priceHistory.remove.hint')} />}
      </Sheet>
      {entryToRemove && (
        <RemoveEntryDialog
          propertyId={propertyId}
          priceHistory={priceHistory}
          entry={entryToRemove}
          onClose={() => setEntryToRemove(null)}
        />
      )}
    </>
  );
}
