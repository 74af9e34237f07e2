import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Pads its content clear of the status bar or the home bar. */
export function SafeArea({ edge, ...props }: ViewProps & { edge: "top" | "bottom" | "both" }) {
  const { top, bottom } = useSafeAreaInsets();
  const padding = {
    paddingTop: edge === "bottom" ? 0 : top,
    paddingBottom: edge === "top" ? 0 : bottom,
  };
  return <View style={padding} {...props} />;
}
