import { type ReactNode, useEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Pressable,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import type { Forecast, ForecastDay } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { describeCurve } from '../../services/tides/describeForecast';
import { containsTime } from '../../services/tides/timeSpans';
import { DayChart } from './DayChart';
import type { ChartSelection } from './useChartSelection';

const MIN_HEIGHT = 180;
const HEIGHT_PER_WINDOW_HEIGHT = 0.27;
const SCRUB_DELAY_MS = 200;

interface WeekChartProps {
  forecast: Forecast;
  format: TideFormatter;
  nowMs: number;
  selection: ChartSelection;
}

/** The curve, one day per page. A tap reads a height, and so does dragging after a short hold. */
export function WeekChart({ forecast, format, nowMs, selection }: WeekChartProps): ReactNode {
  const { dayIndex, readingMs, isScrubbing } = selection;
  const { width, height: windowHeight } = useWindowDimensions();
  const height = Math.round(Math.max(MIN_HEIGHT, windowHeight * HEIGHT_PER_WINDOW_HEIGHT));
  const pagerRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);

  useEffect(() => {
    if (visibleIndexRef.current !== dayIndex) {
      visibleIndexRef.current = dayIndex;
      // An animation would select each day that it passes.
      pagerRef.current?.scrollTo({ x: dayIndex * width, animated: false });
    }
  }, [dayIndex, width]);

  function selectVisibleDay(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    if (index !== visibleIndexRef.current && index in forecast.days) {
      visibleIndexRef.current = index;
      selection.selectDay(index);
    }
  }

  // A page fills the window's width, so `pageX` is also the position in the day.
  const readTouch = (event: GestureResponderEvent): void =>
    selection.readAtFraction(event.nativeEvent.pageX / width);

  function startScrubbing(event: GestureResponderEvent): void {
    selection.setIsScrubbing(true);
    readTouch(event);
  }

  const keepWithinDay = (day: ForecastDay, timeMs: number | null): number | null =>
    timeMs !== null && containsTime(day, timeMs) ? timeMs : null;

  return (
    <ScrollView
      ref={pagerRef}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!isScrubbing}
      scrollEventThrottle={16}
      onScroll={selectVisibleDay}
    >
      {forecast.days.map((day, index) => (
        <Pressable
          key={day.startMs}
          role="img"
          aria-label={index === dayIndex ? describeCurve(format, day) : undefined}
          aria-hidden={index !== dayIndex}
          delayLongPress={SCRUB_DELAY_MS}
          onPress={readTouch}
          onLongPress={startScrubbing}
          onPressMove={event => isScrubbing && readTouch(event)}
          onPressOut={() => selection.setIsScrubbing(false)}
        >
          <DayChart
            forecast={forecast}
            day={day}
            format={format}
            width={width}
            height={height}
            nowMs={keepWithinDay(day, nowMs)}
            readingMs={keepWithinDay(day, readingMs)}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}
