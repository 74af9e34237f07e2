import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { useEffect, useId, type PropsWithChildren } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useBackButton } from "../layout/useBackButton";

type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/**
 * A dialog above the navigator, which Android's back button closes. It is hidden while another
 * screen, such as a deep link's, covers the screen that opened it.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const isFocused = useIsFocused();
  // PortalHost adds no keys, so one overlay would inherit the state of another at its index.
  const key = useId();
  useBackButton(isFocused, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  if (!isFocused) return null;
  return (
    <Portal>
      <View key={key} role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
