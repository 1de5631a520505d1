import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '../../components/Text';
import { formatAxisAmount, getAxisMaximum } from '../../utils/chartBars';
import { formatMoney } from '../../utils/formatNumber';

const PLOT_HEIGHT = 100;
// BarChart draws its plot this far below its own top edge.
const PLOT_TOP_OFFSET = 10;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 44;
const MAX_LABEL_COUNT = 7;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_RADIUS = 6;

/** A bar chart whose bar at `highlightedIndex` stands out. Pressing a column calls `onSelect`. */
export function SalesChart({ bars, highlightedIndex, onSelect }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const axisMaximum = getAxisMaximum(Math.max(...bars.map((bar) => bar.salesTotal)));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {[axisMaximum, axisMaximum / 2, 0].map((amount) => (
          <Text
            key={amount}
            variant="figureCaption"
            color="textSecondary"
            align="right"
            allowFontScaling={false}
          >
            {formatAxisAmount(amount)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        {plotWidth > 0 && (
          <Bars
            bars={bars}
            highlightedIndex={highlightedIndex}
            width={plotWidth}
            maximum={axisMaximum}
          />
        )}
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`${bar.title}, ${formatMoney(bar.salesTotal)}`}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            {(bars.length - 1 - index) % labelInterval === 0 && (
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={styles.label}
              >
                {bar.label}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

function Bars({ bars, highlightedIndex, width, maximum }) {
  const { colors } = useUnistyles().theme;
  const barWidth = (width / bars.length) * BAR_WIDTH_RATIO;
  const spacing = width / bars.length - barWidth;
  const radius = Math.min(MAX_BAR_RADIUS, barWidth / 3);

  return (
    <View aria-hidden style={styles.bars(spacing / 2)}>
      <BarChart
        data={bars.map((bar, index) => ({
          value: bar.salesTotal,
          frontColor: index === highlightedIndex ? colors.accent : colors.mutedBar,
        }))}
        maxValue={maximum}
        noOfSections={2}
        width={width}
        height={PLOT_HEIGHT}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
        yAxisExtraHeight={PLOT_TOP_OFFSET}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: {
    flexDirection: 'row',
    gap: theme.spacing.xs,
    height: PLOT_TOP_OFFSET + PLOT_HEIGHT + LABEL_HEIGHT,
  },
  axis: { justifyContent: 'space-between', height: PLOT_HEIGHT + 2 * PLOT_TOP_OFFSET },
  plot: { flex: 1, flexDirection: 'row' },
  bars: (left) => ({ position: 'absolute', top: 0, right: 0, bottom: 0, left, overflow: 'hidden' }),
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  label: { width: LABEL_WIDTH },
}));
