import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls onPress, in place of navigating, when Android's back button is pressed while isEnabled. */
export function useBackButton(isEnabled: boolean, onPress: () => void) {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
