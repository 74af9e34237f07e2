import Svg, { Path } from "react-native-svg";
import { colors } from "@/theme/tokens";

const arcs = [
  { path: "M61.7 13.9A38 38 0 0 1 86.1 38.3", color: colors.primary },
  { path: "M86.1 61.7A38 38 0 0 1 61.7 86.1", color: colors["brand-blue"] },
  { path: "M38.3 86.1A38 38 0 0 1 13.9 61.7", color: colors["brand-sky"] },
  { path: "M13.9 38.3A38 38 0 0 1 38.3 13.9", color: colors["board-amber"] },
];

/** The four arcs of the quality cycle. */
export function Logo({ size = 76 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
      {arcs.map(({ path, color }) => (
        <Path key={path} d={path} stroke={color} strokeWidth={15} strokeLinecap="round" />
      ))}
    </Svg>
  );
}
