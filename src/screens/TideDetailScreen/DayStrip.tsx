import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import type { HuntWindow } from '../../models/HuntWindow';
import type { ForecastDay } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import type { ChartSelection } from './useChartSelection';

const CHIP_MARGIN = 2;
const STAR_SIZE = 14;
/** On a phone too narrow for the week, this many days stay visible before the selected one. */
const LEADING_DAY_COUNT = 3;

interface DayStripProps {
  days: readonly ForecastDay[];
  bestWindow: HuntWindow | null;
  format: TideFormatter;
  selection: ChartSelection;
}

export function DayStrip({ days, bestWindow, format, selection }: DayStripProps): ReactNode {
  const { dayIndex, selectDay } = selection;
  const stripRef = useRef<ScrollView>(null);

  useEffect(() => {
    const x = Math.max(0, dayIndex - LEADING_DAY_COUNT) * MIN_TOUCH_SIZE;
    stripRef.current?.scrollTo({ x, animated: false });
  }, [dayIndex]);

  return (
    <ScrollView
      ref={stripRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map(({ startMs, windows }, index) => {
        const isSelected = index === dayIndex;
        const isBest = windows.some(window => window === bestWindow);
        const date = format.formatDate(startMs, { weekday: 'long', month: 'long', day: 'numeric' });
        return (
          <Touchable
            key={startMs}
            role="tab"
            label={isBest ? `${date}, best window of the week` : date}
            aria-selected={isSelected}
            onPress={() => selectDay(index)}
            style={styles.day}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="tab" color={isSelected ? 'textOnDark' : 'textSecondary'}>
                {format.formatDate(startMs, { weekday: 'short' })}
              </AppText>
              <AppText variant="control" color={isSelected ? 'textOnDark' : 'text'}>
                {format.formatDate(startMs, { day: 'numeric' })}
              </AppText>
              <View style={styles.star}>
                {isBest && (
                  <Icon
                    name="star"
                    size={STAR_SIZE}
                    color={isSelected ? 'textOnDark' : 'accentText'}
                  />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  days: { flexGrow: 1, paddingHorizontal: spacing.lg - CHIP_MARGIN, paddingVertical: spacing.md },
  day: { flexGrow: 1, width: MIN_TOUCH_SIZE, paddingHorizontal: CHIP_MARGIN },
  chip: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: CHIP_MARGIN,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
  star: { height: STAR_SIZE },
});
