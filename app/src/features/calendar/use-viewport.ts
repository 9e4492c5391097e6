import { isSame } from '@fleet/core/collections';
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
import { NAME_WIDTH, positionAt, ROW_HEIGHT, xOf } from './geometry';

/** What to draw: the days and rows in sight, and some to spare on each side. The ends are not included. */
interface Sight {
  firstDay: Day;
  endDay: Day;
  firstRow: number;
  endRow: number;
  month: Month;
  /** The left edge, as of when scrolling last came to rest. */
  restingX: number;
}

/** It never changes. Each part of the calendar watches only its own piece of `sight`, so a scroll renders little. */
export interface Viewport {
  sight: StoreApi<Sight>;
  scrollX: Animated.Value;
  across: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  down: ScrollViewProps;
  startAt(day: Day): void;
}

const SPARE_DAYS = 4;
const SPARE_ROWS = 2;
const REST_MS = 120;

function daysAt(x: number, width: number): Pick<Sight, 'firstDay' | 'endDay' | 'month'> {
  const first = Math.floor(positionAt(x));
  return {
    firstDay: dayFromNumber(first - SPARE_DAYS),
    endDay: dayFromNumber(Math.ceil(positionAt(xOf(first) + width)) + SPARE_DAYS),
    month: monthOf(dayFromNumber(Math.round(positionAt(x)) + 1)),
  };
}

function rowsAt(y: number, height: number): Pick<Sight, 'firstRow' | 'endRow'> {
  const first = Math.max(0, Math.floor(y / ROW_HEIGHT));
  return { firstRow: Math.max(0, first - SPARE_ROWS), endRow: first + Math.ceil(height / ROW_HEIGHT) + SPARE_ROWS };
}

/** Under another screen, a browser reports no size and an offset of zero, which would be January 1990. */
const isCovered = ({ width }: { width: number }): boolean => width === 0;

function createViewport(firstDay: Day): Viewport {
  const screen = Dimensions.get('window');
  // The size is a guess until the grid has been laid out.
  const view = { x: xOf(dayNumber(firstDay)), y: 0, width: screen.width - NAME_WIDTH, height: screen.height * 0.6 };
  const inView = (): Omit<Sight, 'restingX'> => ({ ...daysAt(view.x, view.width), ...rowsAt(view.y, view.height) });
  const sight = createStore<Sight>(() => ({ ...inView(), restingX: view.x }));
  const scrollX = new Animated.Value(view.x);
  const ref = createRef<ScrollView>();
  let resting: ReturnType<typeof setTimeout> | undefined;

  function change(to: Partial<typeof view>): void {
    Object.assign(view, to);
    const next = { ...sight.getState(), ...inView() };
    // Most frames of a scroll bring no new day or row into sight.
    if (!isSame(next, sight.getState())) sight.setState(next);
  }

  function listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (isCovered(nativeEvent.layoutMeasurement)) scrollX.setValue(view.x);
    else change({ x: nativeEvent.contentOffset.x });
    clearTimeout(resting);
    resting = setTimeout(() => sight.setState({ restingX: view.x }), REST_MS);
  }

  // On a phone the dates follow the grid without waiting for JavaScript.
  const useNativeDriver = Platform.OS !== 'web';
  return {
    sight,
    scrollX,
    across: {
      ref,
      contentOffset: { x: view.x, y: 0 },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { listener, useNativeDriver }),
      onLayout: ({ nativeEvent: { layout } }) => isCovered(layout) || change({ width: layout.width }),
    },
    down: {
      onScroll: ({ nativeEvent }) =>
        isCovered(nativeEvent.layoutMeasurement) || change({ y: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent: { layout } }) => isCovered(layout) || change({ height: layout.height }),
    },
    startAt: (day) => ref.current?.scrollTo({ x: xOf(dayNumber(day)), animated: false }),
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

export function useSight<Piece>({ sight }: Viewport, pick: (sight: Sight) => Piece): Piece {
  return useStore(sight, useShallow(pick));
}

export function useDrawnDayNumbers(viewport: Viewport): number[] {
  const first = useSight(viewport, ({ firstDay }) => dayNumber(firstDay));
  const end = useSight(viewport, ({ endDay }) => dayNumber(endDay));
  return Array.from({ length: end - first }, (_, at) => first + at);
}
