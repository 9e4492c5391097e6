import { type Day, dayFromNumber, dayNumber, type Month, monthOf } from '@fleet/core/time/days';
import { type RefObject, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';
import { DAY_WIDTH, NAME_WIDTH, positionAt, type Range, ROW_HEIGHT, xOf } from './geometry';

type Scrolled = NativeSyntheticEvent<NativeScrollEvent>;

export interface Viewport {
  /** The days and rows to draw: those in sight, and some to spare on each side. */
  days: Range;
  rows: Range;
  month: Month;
  /** The left edge, as of when scrolling last came to rest. */
  restingX: number;
  scrollX: Animated.Value;
  across: {
    ref: RefObject<ScrollView | null>;
    contentOffset: { x: number; y: number };
    onScroll(event: Scrolled): void;
  };
  down: { onScroll(event: Scrolled): void };
  startAt(day: Day): void;
}

// What is drawn moves in steps, so that most frames of a scroll render nothing.
const DAY_STEP = 4;
const SPARE_DAYS = 6;
const SPARE_ROWS = 2;
const REST_MS = 120;

const stepAt = (x: number): number => Math.floor(positionAt(x) / DAY_STEP) * DAY_STEP;
const monthAt = (x: number): Month => monthOf(dayFromNumber(Math.round(positionAt(x)) + 1));

export function useViewport(firstDay: Day): Viewport {
  const { width, height } = useWindowDimensions();
  const ref = useRef<ScrollView>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [contentOffset] = useState({ x: xOf(dayNumber(firstDay)), y: 0 });
  const [scrollX] = useState(() => new Animated.Value(contentOffset.x));
  const [step, setStep] = useState(stepAt(contentOffset.x));
  const [month, setMonth] = useState(monthAt(contentOffset.x));
  const [restingX, setRestingX] = useState(contentOffset.x);
  const [topRow, setTopRow] = useState(0);

  useLayoutEffect(() => {
    // A browser ignores `contentOffset`.
    ref.current?.scrollTo({ ...contentOffset, animated: false });
    return () => clearTimeout(restTimer.current);
  }, [contentOffset]);

  const onScroll = useMemo(() => {
    function listener({ nativeEvent }: Scrolled): void {
      const { x } = nativeEvent.contentOffset;
      setStep(stepAt(x));
      setMonth(monthAt(x));
      clearTimeout(restTimer.current);
      restTimer.current = setTimeout(() => setRestingX(x), REST_MS);
    }
    // On a phone the dates follow the grid without waiting for JavaScript.
    const useNativeDriver = Platform.OS !== 'web';
    return Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { listener, useNativeDriver });
  }, [scrollX]);

  const daysInSight = Math.ceil((width - NAME_WIDTH) / DAY_WIDTH);
  return {
    days: useMemo(
      () => ({ start: step - SPARE_DAYS, end: step + DAY_STEP + daysInSight + SPARE_DAYS }),
      [step, daysInSight],
    ),
    // The window is taller than the grid, which leaves rows to spare below.
    rows: { start: Math.max(0, topRow - SPARE_ROWS), end: topRow + Math.ceil(height / ROW_HEIGHT) - SPARE_ROWS },
    month,
    restingX,
    scrollX,
    across: { ref, contentOffset, onScroll },
    down: {
      onScroll: ({ nativeEvent }) => setTopRow(Math.max(0, Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT))),
    },
    startAt: useCallback((day) => ref.current?.scrollTo({ x: xOf(dayNumber(day)), animated: false }), []),
  };
}
