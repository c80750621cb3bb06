import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TOP_GAP = 24;
const LIST_SNAP_POINTS = ['85%'];

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

interface SheetContentProps {
  /** A tall sheet whose children supply their own virtualised list. Otherwise it fits its content. */
  hasOwnList?: boolean;
  children: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

/** Renders in a portal, so its children see the app's contexts but not those of the screen. */
export function Sheet({
  title,
  isOpen,
  onClose,
  hasOwnList = false,
  children,
}: SheetProps & SheetContentProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // Stays true during the closing animation.
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return sheetRef.current?.close();
    Keyboard.dismiss();
    sheetRef.current?.expand();
  }, [isOpen]);

  if (!isMounted) return null;

  const header = (
    <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3">
      <Text variant="section" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!hasOwnList}
          snapPoints={hasOwnList ? LIST_SNAP_POINTS : undefined}
          topInset={insets.top + TOP_GAP}
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={{ backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
          onClose={() => {
            setIsMounted(false);
            if (isOpen) onClose();
          }}
        >
          {hasOwnList ? (
            <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + PAGE_PADDING }}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Portal>
  );
}

// The library's own handle announces itself in English, as a slider without a value.
function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-track" />;
}
