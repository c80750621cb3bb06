import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ColorName } from '../../theme/colors';
import { SHADOWS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Below the header, so that a toast never covers the back button. */
const TOP_OFFSET = 64;

function renderToast(message: string | undefined, icon: IconName, color: ColorName): ReactElement | null {
  if (message === undefined) return null;
  return (
    <View
      className="mx-5 flex-row items-center gap-2.5 rounded-card border border-panel-line bg-panel-end px-4 py-3"
      style={SHADOWS.floating}
    >
      <Icon name={icon} size={20} color={color} />
      <Text tone="onPanel" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(text1, 'check-circle', 'panelPositive'),
  info: ({ text1 }) => renderToast(text1, 'information', 'panelAccent'),
  error: ({ text1 }) => renderToast(text1, 'alert-circle', 'panelNegative'),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + TOP_OFFSET} />;
}
