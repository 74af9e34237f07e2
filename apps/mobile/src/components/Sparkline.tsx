import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, type ColorName } from "@/theme/tokens";

const padding = 4;

type SparklineProps = {
  values: number[];
  /** The text alternative. */
  label: string;
  color?: ColorName;
  width?: number;
  height?: number;
};

export function Sparkline({
  values,
  label,
  color = "primary",
  width = 88,
  height = 36,
}: SparklineProps) {
  const scaleX = scaleLinear([0, values.length - 1], [padding, width - padding]);
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height - 2 * padding, padding],
  );
  const points = values.map((value, index): [number, number] => [scaleX(index), scaleY(value)]);
  const lastPoint = points.at(-1);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        {lastPoint && (
          <>
            <Path
              d={
                area()
                  .y0(height)
                  .y1(([, y]) => y)(points) ?? ""
              }
              fill={colors[color]}
              fillOpacity={0.08}
            />
            <Path
              d={line()(points) ?? ""}
              stroke={colors[color]}
              strokeWidth={2}
              strokeLinejoin="round"
              fill="none"
            />
            <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={3} fill={colors[color]} />
          </>
        )}
      </Svg>
    </View>
  );
}
