import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { useOverlay } from './OverlayHost';
import { Text } from './Text';

const TOP_GAP = 24;
const LIST_SNAP_POINTS = ['85%'];
const ANIMATION = { duration: 250, easing: Easing.out(Easing.exp) };
const SETTLE_DELAY_MS = ANIMATION.duration + 100;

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
export function Sheet(props: SheetProps & SheetContentProps): ReactElement | null {
  const { title, isOpen, onClose } = props;
  useOverlay(isOpen, title);
  useAndroidBack(isOpen, onClose);

  // Each opening mounts a new sheet, so none inherits the position or content state of the previous one.
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpenCount(openCount + 1);
  }

  // A timer, because the library reports no end of closing before its first layout or after a resize.
  useEffect(() => {
    if (isOpen || openCount === 0) return;
    const timer = setTimeout(() => setOpenCount(0), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openCount]);

  if (openCount === 0) return null;

  return (
    <Portal>
      <SheetPanel key={openCount} {...props} />
    </Portal>
  );
}

/** Slides in on mounting, and out once `isOpen` is false. */
function SheetPanel({
  title,
  isOpen,
  onClose,
  hasOwnList = false,
  children,
}: SheetProps & SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  // After a resize, the library does not move a sheet that has become full height.
  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => sheetRef.current?.expand(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, windowHeight]);

  function requestClose(): void {
    if (isOpen) onClose();
  }

  const header = (
    <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3">
      <Text variant="section" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      {/* The library's backdrop ignores taps once the sheet is dragged out of view, and always in a browser. */}
      <Pressable aria-hidden accessible={false} tabIndex={-1} className="flex-1" onPress={requestClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!hasOwnList}
        snapPoints={hasOwnList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + TOP_GAP}
        animationConfigs={ANIMATION}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={{ backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
        // Both are needed: a resize cancels `onClose`, and closing during the opening skips `onAnimate`.
        onAnimate={(_fromIndex, toIndex) => toIndex === -1 && requestClose()}
        onClose={requestClose}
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
  );
}

// The library's own handle announces itself in English, as a slider without a value.
function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-track" />;
}
