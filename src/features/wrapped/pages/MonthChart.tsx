import type { ReactNode } from "react";
import { View } from "react-native";
import { BarChart, type BarChartRenderBarProps, type CartesianChartTheme } from "react-native-chart-kit/v2";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { G, Rect, Text } from "react-native-svg";

import { Reveal, useEntranceProgress } from "@/components/Reveal";
import { formatMonth } from "@/domain/date-format";
import { getChartAxisMax } from "@/domain/wrapped-story";
import { PHOTO_COLORS } from "@/theme/colors";
import { FONT_FAMILIES } from "@/theme/typography";

const AnimatedGroup = Animated.createAnimatedComponent(G);
const AnimatedRect = Animated.createAnimatedComponent(Rect);

const COLOR = PHOTO_COLORS.text;
const LABEL_SIZE = 13;
const LABEL_HEADROOM = 1.04;
const MIN_BAR_HEIGHT = 5;
/** The space that the chart reserves beside its plot, also when the axis is hidden. */
const CHART_PADDING = { left: 14, right: 18 };

const CHART_THEME: CartesianChartTheme = {
  background: "transparent",
  plotBackground: "transparent",
  text: COLOR,
  mutedText: COLOR,
  typography: { fontFamily: FONT_FAMILIES.semibold, axisLabelSize: LABEL_SIZE },
};

interface MonthChartProps {
  dateCountsByMonth: number[];
  width: number;
  height: number;
}

export function MonthChart({ dateCountsByMonth, width, height }: MonthChartProps): ReactNode {
  const data = dateCountsByMonth.map((dateCount, index) => ({ month: formatMonth(index + 1), dateCount }));
  const maxCount = Math.max(...dateCountsByMonth);
  return (
    <Reveal delayMs={300}>
      <View style={{ marginLeft: -CHART_PADDING.left }}>
        <BarChart
          accessibilityLabel={`Dates by month: ${data.map(({ month, dateCount }) => `${month} ${dateCount}`).join(", ")}`}
          data={data}
          xKey="month"
          yKey="dateCount"
          yDomain={[0, getChartAxisMax(dateCountsByMonth) * LABEL_HEADROOM]}
          width={width + CHART_PADDING.left + CHART_PADDING.right}
          height={height}
          theme={CHART_THEME}
          barWidthRatio={0.9}
          labelStrategy="show"
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={(month) => String(month).charAt(0)}
          formatYLabel={() => ""}
          renderBar={({ bar }) => <MonthBar bar={bar} isHighest={bar.value === maxCount} />}
        />
      </View>
    </Reveal>
  );
}

function MonthBar({ bar, isHighest }: { bar: BarChartRenderBarProps["bar"]; isHighest: boolean }): ReactNode {
  const { x, y, width, height, baselineY, value, dataIndex } = bar;
  const progress = useEntranceProgress(350 + dataIndex * 50, 700);
  const labelProps = useAnimatedProps(() => ({ opacity: progress.get() ** 8 }));
  const barProps = useAnimatedProps(() => {
    const currentHeight = Math.max(MIN_BAR_HEIGHT, height * progress.get());
    return { y: baselineY - currentHeight, height: currentHeight };
  });
  return (
    <>
      <AnimatedRect
        animatedProps={barProps}
        x={x}
        width={width}
        rx={Math.min(width, Math.max(MIN_BAR_HEIGHT, height)) / 2}
        fill={COLOR}
        fillOpacity={isHighest ? 1 : 0.38}
      />
      {value > 0 && (
        <AnimatedGroup animatedProps={labelProps}>
          <Text
            x={x + width / 2}
            y={y - 8}
            textAnchor="middle"
            fill={COLOR}
            fontFamily={FONT_FAMILIES[isHighest ? "bold" : "regular"]}
            fontSize={LABEL_SIZE}
          >
            {value}
          </Text>
        </AnimatedGroup>
      )}
    </>
  );
}
