import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Icon } from "../Icon";
import { SafeArea } from "../layout/SafeArea";
import { Text } from "../Text";

export type ToastMessage = { text: string; isError?: boolean };

const styles = StyleSheet.create({
  container: { position: "absolute", left: 16, right: 16, bottom: 96, pointerEvents: "none" },
});

export function Toast({ text, isError }: ToastMessage) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <KeyboardStickyView style={styles.container}>
      <SafeArea edge="bottom">
        <View role="alert" className="flex-row items-center gap-3 rounded-card bg-text px-4 py-3">
          <Icon
            icon={isError ? CircleAlert : CircleCheck}
            color={isError ? "danger-band" : "success-band"}
          />
          <Text weight="medium" color="surface" className="flex-1">
            {text}
          </Text>
        </View>
      </SafeArea>
    </KeyboardStickyView>
  );
}
