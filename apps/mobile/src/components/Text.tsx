import { clsx } from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, fontFamilies, type ColorName } from "@/theme/tokens";

const variants = {
  caption: { className: "text-caption", weight: "regular", color: "secondary" },
  body: { className: "text-body", weight: "regular", color: "text" },
  control: { className: "text-control", weight: "regular", color: "text" },
  title: { className: "text-title", weight: "semibold", color: "text" },
  figure: { className: "text-figure", weight: "bold", color: "text" },
  brand: { className: "text-brand", weight: "bold", color: "primary" },
} as const;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
};

export function Text({ variant = "body", weight, color, className, style, ...props }: TextProps) {
  const defaults = variants[variant];
  const fontFamily = fontFamilies[weight ?? defaults.weight];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(defaults.className, className)}
      style={[{ fontFamily, color: colors[color ?? defaults.color] }, style]}
      {...props}
    />
  );
}
