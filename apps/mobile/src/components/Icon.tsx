import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { colors, type ColorName } from "@/theme/tokens";
import { tones, type Tone } from "./tones";

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; color?: ColorName; size?: number };

export function Icon({ icon: Glyph, color = "secondary", size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** The tinted square at the start of a row. */
export function IconTile({ icon, tone = "info" }: { icon: IconComponent; tone?: Tone }) {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={clsx("h-9 w-9 items-center justify-center rounded-control", backgroundClass)}>
      <Icon icon={icon} color={color} size={18} />
    </View>
  );
}
