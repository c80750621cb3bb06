import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useOverlay } from './OverlayHost';
import { Text } from './Text';
import type { Tone } from './tones';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Renders in a portal, like `Sheet`. Its children are its buttons. */
export function Dialog({
  isOpen,
  onClose,
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: DialogProps & { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  useOverlay(isOpen, title);
  if (!isOpen) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.surface}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="shrink rounded-panel border border-track bg-card"
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-6">
            <IconTile icon={icon} tone={tone} isRound />
            <Text variant="section" role="heading" className="mt-3">
              {title}
            </Text>
            {message !== undefined && (
              <Text tone="muted" className="mt-1.5">
                {message}
              </Text>
            )}
            <View className="mt-5 gap-2.5">{children}</View>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'tone' | 'icon'> {
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone, and closes on either answer. */
export function ConfirmDialog({
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} icon={icon} tone="negative">
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => {
          dialogProps.onClose();
          onConfirm();
        }}
      />
      <Button variant="tonal" label={cancelLabel ?? t('common.cancel')} onPress={dialogProps.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: 24 },
  // Paper draws its shadow with this radius.
  surface: { maxHeight: '100%', borderRadius: 28 },
});
