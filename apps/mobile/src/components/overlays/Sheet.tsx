import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import type { ComponentProps, PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/theme/tokens";
import { useDiscardConfirmation } from "../forms/useDiscardConfirmation";
import { IconButton } from "../IconButton";
import { SafeArea } from "../layout/SafeArea";
import { Text } from "../Text";
import { Overlay } from "./Overlay";

const topMargin = 48;
/** BottomSheet ignores a move to position 0 when the keyboard resizes its container. */
const minSheetPosition = 8;
const tallSnapPoints = ["100%"];

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Takes the full height; its child is then a scrollable of @gorhom/bottom-sheet. */
  isTall?: boolean;
  /** With unsaved input, closing asks first, and a drag or a tap outside does not close. */
  isDirty?: boolean;
}>;

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

/**
 * A bottom sheet that is open while it is mounted. It renders above the navigator, so state that a
 * text input shows must live in a component inside the sheet.
 */
export function Sheet({ title, onClose, isTall, isDirty, children }: SheetProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + topMargin;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const confirmDiscard = useDiscardConfirmation();
  const requestClose = () => (isDirty ? confirmDiscard(onClose) : onClose());

  const heading = (
    <View className="flex-row items-center pb-1 pl-4 pr-2">
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label={t("close")} onPress={requestClose} />
    </View>
  );

  return (
    <Overlay label={title} onClose={requestClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!isDirty}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? tallSnapPoints : undefined}
        maxDynamicContentSize={windowHeight - topInset - keyboardHeight - minSheetPosition}
        topInset={topInset}
        bottomInset={keyboardHeight}
        backdropComponent={isDirty ? InertBackdrop : Backdrop}
        backgroundStyle={{
          borderRadius: 16,
          borderBottomLeftRadius: 0,
          borderBottomRightRadius: 0,
        }}
        handleIndicatorStyle={{ width: 36, backgroundColor: colors["control-border"] }}
        onClose={onClose}
      >
        {isTall ? (
          <SafeArea edge="bottom" className="flex-1">
            {heading}
            {children}
          </SafeArea>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <SafeArea edge="bottom">
              {heading}
              <View className="pb-4">{children}</View>
            </SafeArea>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}
