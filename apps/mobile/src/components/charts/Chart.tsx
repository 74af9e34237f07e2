import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatNumber } from "@/formatting";
import { colors } from "@/theme/tokens";
import { Text } from "../Text";
import { PointAxis, ValueAxis, type AxisLabelMode } from "./axes";
import { ChartContext, useChart } from "./ChartContext";
import { createLayout, type LayoutOptions } from "./layout";
import { ReferenceLines, type ReferenceLine } from "./references";
import { useTouchSelection } from "./useTouchSelection";

type ChartProps = Pick<LayoutOptions, "pointCount" | "values" | "includesZero" | "maxValue"> & {
  /** The text alternative. */
  label: string;
  height?: number;
  /** Formats the value axis. False hides the axis. */
  formatTick?: ((value: number) => string) | false;
  /** One label per point, shown under the plot. */
  axisLabels?: readonly string[];
  axisLabelMode?: AxisLabelMode;
  /** Drawn over the marks. The scale includes their values. */
  referenceLines?: readonly ReferenceLine[];
  /** Returns the tooltip of the selected point. Omit it when the screen shows that point itself. */
  describePoint?: (index: number) => string;
  /** With onSelect the screen owns the selection; without it the chart does. */
  selectedIndex?: number;
  onSelect?: (index: number) => void;
};

/** The frame of every chart: scales, axes and touch selection. Its children are the marks. */
export function Chart(props: PropsWithChildren<ChartProps>) {
  const { label, pointCount, height = 190, formatTick = formatNumber, axisLabels } = props;
  const { axisLabelMode = "thinned", referenceLines = [], describePoint, onSelect } = props;
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const index = onSelect ? props.selectedIndex : touchedIndex;
  const selectedIndex = index !== undefined && index >= 0 && index < pointCount ? index : undefined;

  const layout = createLayout({
    width,
    height,
    pointCount,
    values: [...props.values, ...referenceLines.map((line) => line.value)],
    includesZero: props.includesZero,
    maxValue: props.maxValue,
    formatTick: formatTick || undefined,
    rightLabels: referenceLines.map((line) => line.label),
    hasAxisLabels: axisLabels !== undefined,
  });
  const touchHandlers = useTouchSelection((x) => {
    if (pointCount > 0) (onSelect ?? setTouchedIndex)(layout.getIndex(x));
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      {...touchHandlers}
    >
      {/* locationX is relative to the touched view, which must therefore be the frame. */}
      <View style={{ pointerEvents: "none" }}>
        {width > 0 && (
          <ChartContext value={{ ...layout, selectedIndex }}>
            <Svg width={width} height={height}>
              <ValueAxis />
              {props.children}
              <ReferenceLines lines={referenceLines} />
              {selectedIndex !== undefined && <SelectedSlot index={selectedIndex} />}
              {axisLabels && <PointAxis labels={axisLabels} mode={axisLabelMode} />}
            </Svg>
            {describePoint && selectedIndex !== undefined && (
              <Tooltip index={selectedIndex} text={describePoint(selectedIndex)} />
            )}
          </ChartContext>
        )}
      </View>
    </View>
  );
}

function SelectedSlot({ index }: { index: number }) {
  const { top, bottom, slotWidth, getX } = useChart();
  const width = Math.max(2, Math.min(slotWidth, 96));
  return (
    <Rect
      x={getX(index) - width / 2}
      y={top - 4}
      width={width}
      height={bottom - top + 4}
      rx={Math.min(6, width / 4)}
      fill={colors.primary}
      fillOpacity={0.07}
    />
  );
}

/** Two spacers share the free width, so the tooltip follows its point and stays inside the frame. */
function Tooltip({ index, text }: { index: number; text: string }) {
  const { width, getX } = useChart();
  return (
    <View className="absolute inset-x-0 -top-2 flex-row">
      <View style={{ flex: getX(index) }} />
      <View className="shrink rounded-control bg-text px-2 py-1">
        <Text
          variant="caption"
          weight="medium"
          color="surface"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      </View>
      <View style={{ flex: width - getX(index) }} />
    </View>
  );
}
