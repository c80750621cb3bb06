import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';

/** The action bar's height plus room for a field's error. */
const FOCUSED_FIELD_OFFSET = 124;

export type FormScrollView = ComponentRef<typeof KeyboardAwareScrollView>;

interface FormBodyProps {
  children: ReactNode;
  /** The buttons of the action bar. */
  actions: ReactNode;
  scrollRef?: Ref<FormScrollView>;
}

/** A scrolling form that keeps the focused field and its action bar above the keyboard. */
export function FormBody({ children, actions, scrollRef }: FormBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3.5 px-5 pb-5 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}
