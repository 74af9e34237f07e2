import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { useEffect, useId, type PropsWithChildren } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useBackButton } from "../layout/useBackButton";
import { useOverlayStack } from "./OverlayHost";

type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/**
 * A dialog above the navigator, which Android's back button closes. It is hidden while another
 * screen, such as a deep link's, covers the screen that opened it.
 */
export function Overlay(props: OverlayProps) {
  return useIsFocused() && <OpenOverlay {...props} />;
}

function OpenOverlay({ label, onClose, children }: OverlayProps) {
  const id = useId();
  const { isCovered } = useOverlayStack(id);
  useBackButton(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        // PortalHost adds no keys, so one overlay would inherit the state of another at its index.
        key={id}
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
