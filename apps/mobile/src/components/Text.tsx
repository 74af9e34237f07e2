import { clsx } from "clsx";
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, fontFamilies, type ColorName } from "@/theme/tokens";

const variants = {
  caption: { className: "text-caption", weight: "regular", color: "secondary" },
  body: { className: "text-body", weight: "regular", color: "text" },
  control: { className: "text-control", weight: "regular", color: "text" },
  title: { className: "text-title", weight: "semibold", color: "text" },
  figure: { className: "text-figure", weight: "bold", color: "text" },
  brand: { className: "text-brand", weight: "bold", color: "primary" },
} as const;

/** These variants are large already. At 200% a single word would be wider than the screen. */
const maxScalesByVariant: Partial<Record<keyof typeof variants, number>> = {
  figure: 1.5,
  brand: 1.5,
};

export type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
};

/** Raises a multi-line limit with the font scale, so that large text loses no words. */
function scaleLineLimit(numberOfLines: number | undefined, maxScale: number) {
  if (!numberOfLines || numberOfLines === 1) return numberOfLines;
  const scale = Math.max(1, Math.min(PixelRatio.getFontScale(), maxScale));
  return Math.floor(numberOfLines * scale);
}

export function Text({ variant = "body", weight, color, className, style, ...props }: TextProps) {
  const maxScale = props.maxFontSizeMultiplier ?? maxScalesByVariant[variant] ?? 2;
  const defaults = variants[variant];
  const fontFamily = fontFamilies[weight ?? defaults.weight];
  return (
    <NativeText
      className={clsx(defaults.className, className)}
      style={[{ fontFamily, color: colors[color ?? defaults.color] }, style]}
      {...props}
      maxFontSizeMultiplier={maxScale}
      numberOfLines={scaleLineLimit(props.numberOfLines, maxScale)}
    />
  );
}
