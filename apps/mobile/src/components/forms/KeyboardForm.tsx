import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardToolbar,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const toolbarHeight = 42;
/** Keeps a field's error message in view too. */
const focusedFieldMargin = 48;

/** Scrolls a field of the enclosing KeyboardForm to the top. Outside one it does nothing. */
export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

/**
 * Keeps the focused field and the footer above the keyboard. Its toolbar supplies the Next and Done
 * keys that numeric keypads lack.
 */
export function KeyboardForm({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const bottomInset = useSafeAreaInsets().bottom;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const scrollToField = useCallback((field: View) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - focusedFieldMargin) }),
    );
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollView}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        bottomOffset={toolbarHeight + footerHeight + focusedFieldMargin}
        extraKeyboardSpace={toolbarHeight}
      >
        <View ref={content} collapsable={false} className="grow">
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - toolbarHeight }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
      {/* The toolbar stays mounted, because it must receive the focus event that precedes the keyboard. */}
      <View
        className="absolute inset-0"
        style={{ display: isKeyboardVisible ? "flex" : "none", pointerEvents: "box-none" }}
      >
        <KeyboardToolbar />
      </View>
    </>
  );
}
