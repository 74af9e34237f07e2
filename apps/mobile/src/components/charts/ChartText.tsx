import { Text, type TextProps } from "react-native-svg";
import { colors, fontFamilies, type ColorName } from "@/theme/tokens";

const baselineOffset = 4;

type ChartTextProps = Pick<TextProps, "textAnchor"> & {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  color?: ColorName;
  /** Draws a white outline, for text that may lie over a mark. */
  hasOutline?: boolean;
  children: string;
};

export function ChartText({ y, color = "secondary", hasOutline, ...props }: ChartTextProps) {
  const text = { y: y + baselineOffset, fontFamily: fontFamilies.regular, fontSize: 12, ...props };
  return (
    <>
      {hasOutline && (
        <Text
          {...text}
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      )}
      <Text {...text} fill={colors[color]} />
    </>
  );
}
