import { isSame, sortBy } from '@fleet/core/collections';
import { type Day, dayFromNumber, dayNumber, type Month, monthOf } from '@fleet/core/time/days';
import { createRef, type RefObject, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Dimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { size } from '../../ui/theme';
import { DAY_WIDTH, NAME_WIDTH, positionAt, ROW_HEIGHT, xOf } from './geometry';

/** What to draw: the days and rows in sight, and some to spare on each side. The ends are not included. */
interface RenderRange {
  firstDay: number;
  endDay: number;
  /** The number of days rendered once overscan is enabled. */
  daySlotCount: number;
  firstRow: number;
  endRow: number;
  month: Month;
  /** The left edge, as of when scrolling last came to rest. */
  restingX: number;
}

/** It never changes. Each part of the calendar watches only its own piece of `range`, so a scroll renders little. */
export interface Viewport {
  range: StoreApi<RenderRange>;
  scrollX: Animated.Value;
  across: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  down: Viewport['across'];
  startAt(day: Day): void;
  showFirstRow(): void;
}

type Area = Record<'x' | 'y' | 'width' | 'height' | 'overscanDays' | 'overscanRows', number>;

const OVERSCAN = { overscanDays: 4, overscanRows: 2 };
/** With overscan, the rendered range moves this many days at a time, which halves the renders during a scroll. */
const DAY_STEP = 2;
const REST_MS = 120;
/** The approximate height of the headers, legend and tab bar around the rows. */
const SURROUNDING_HEIGHT = 400;

function getRenderRange({ x, y, width, height, overscanDays, overscanRows }: Area): Omit<RenderRange, 'restingX'> {
  const dayStep = overscanDays > 0 ? DAY_STEP : 1;
  const day = Math.floor(positionAt(x) / dayStep) * dayStep;
  const row = Math.max(0, Math.floor(y / ROW_HEIGHT));
  const visibleDayCount = Math.ceil(width / DAY_WIDTH);
  return {
    firstDay: day - overscanDays,
    endDay: day + visibleDayCount + overscanDays,
    daySlotCount: visibleDayCount + 2 * OVERSCAN.overscanDays,
    firstRow: Math.max(0, row - overscanRows),
    endRow: row + Math.ceil(height / ROW_HEIGHT) + overscanRows,
    month: monthOf(dayFromNumber(Math.round(positionAt(x)) + 1)),
  };
}

function createViewport(firstDay: Day): Viewport {
  const screen = Dimensions.get('window');
  // The size is a guess until the grid has been laid out.
  const guess = {
    width: screen.width - NAME_WIDTH - 2 * size.margin,
    height: Math.max(0, screen.height - SURROUNDING_HEIGHT),
  };
  const view: Area = { x: xOf(dayNumber(firstDay)), y: 0, ...guess, overscanDays: 0, overscanRows: 0 };
  const range = createStore<RenderRange>(() => ({ ...getRenderRange(view), restingX: view.x }));
  const scrollX = new Animated.Value(view.x);
  const [days, cars] = [createRef<ScrollView>(), createRef<ScrollView>()];
  let resting: ReturnType<typeof setTimeout> | undefined;

  function change(to: Partial<Area>): void {
    Object.assign(view, to);
    const next = { ...range.getState(), ...getRenderRange(view) };
    // Most frames of a scroll bring no new day or row into sight.
    if (!isSame(next, range.getState())) range.setState(next);
  }

  function listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    change({ x: nativeEvent.contentOffset.x });
    clearTimeout(resting);
    resting = setTimeout(() => range.setState({ restingX: view.x }), REST_MS);
  }

  // On a phone the dates follow the grid without waiting for JavaScript.
  const useNativeDriver = Platform.OS !== 'web';
  return {
    range,
    scrollX,
    across: {
      ref: days,
      contentOffset: { x: view.x, y: 0 },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { listener, useNativeDriver }),
      onLayout: ({ nativeEvent: { layout } }) => change({ width: layout.width }),
    },
    down: {
      ref: cars,
      onScroll: ({ nativeEvent }) => change({ y: nativeEvent.contentOffset.y }),
      // The first frame renders only the visible area, and overscan starts once that is laid out.
      onLayout: ({ nativeEvent: { layout } }) => change({ height: layout.height, ...OVERSCAN }),
    },
    startAt: (day) => days.current?.scrollTo({ x: xOf(dayNumber(day)), animated: false }),
    showFirstRow: () => cars.current?.scrollTo({ y: 0, animated: false }),
  };
}

export function useViewport(firstDay: Day): Viewport {
  const [viewport] = useState(() => createViewport(firstDay));
  // A browser ignores `contentOffset`.
  useLayoutEffect(() => {
    const { ref, contentOffset } = viewport.across;
    ref.current?.scrollTo({ ...contentOffset, animated: false });
  }, [viewport]);
  return viewport;
}

export function useRenderRange<Piece>({ range }: Viewport, pick: (range: RenderRange) => Piece): Piece {
  return useStore(range, useShallow(pick));
}

/**
 * The day numbers to render, ordered by `slot`. A day that scrolls in gets the `slot` of the day that scrolled out,
 * so views keyed by `slot` are recycled.
 */
export function useDrawnDays(viewport: Viewport): { slot: number; day: number }[] {
  const [firstDay, endDay, slotCount] = useRenderRange(
    viewport,
    (range) => [range.firstDay, range.endDay, range.daySlotCount] as const,
  );
  const days = Array.from({ length: endDay - firstDay }, (_, index) => firstDay + index);
  return sortBy(
    days.map((day) => ({ slot: day % slotCount, day })),
    ({ slot }) => slot,
  );
}
