import { noop } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/**
 * Renders sheets and dialogs above `children`, and hides `children` from screen readers while one is open.
 * React Native's `View` ignores `aria-modal`.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOverlay}
          importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Registers an open sheet or dialog, announces its `title` and dismisses the keyboard, which would cover it. */
export function useOverlay(isOpen: boolean, title: string): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useAnnouncement(isOpen ? title : undefined);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);
}
