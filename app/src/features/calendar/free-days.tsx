import { type Day, dayFromNumber } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, type View } from 'react-native';
import { useAccount } from '../../data/hooks';
import { usualTimesFrom } from '../availability/use-holds';
import { positionAt, ROW_HEIGHT } from './geometry';
import type { CalendarRow } from './use-calendar-rows';

type CellHandler = (row: CalendarRow, day: Day) => void;

/** One touch target under all the bars, rather than one a cell. A screen reader reaches free days through Free cars. */
export function FreeDays({ rows }: { rows: CalendarRow[] }): ReactNode {
  const { navigate } = useNavigation();
  const { timezone } = useAccount();
  const ref = useRef<View>(null);

  function dispatchToCell({ nativeEvent: touch }: GestureResponderEvent, handler: CellHandler): void {
    ref.current?.measure((_x, _y, _width, _height, left, top) => {
      const row = rows[Math.floor((touch.pageY - top) / ROW_HEIGHT)];
      if (row?.car) handler(row, dayFromNumber(Math.floor(positionAt(touch.pageX - left))));
    });
  }

  const bookTrip: CellHandler = ({ car, spans }, day) =>
    navigate('TripForm', { defaults: { vehicleId: car?.id, ...usualTimesFrom(day, timezone, spans()) } });
  const blockDay: CellHandler = ({ car }, day) =>
    navigate('BlockForm', { defaults: { vehicleId: car?.id, startDate: day, endDate: day } });

  return (
    <Pressable
      ref={ref}
      aria-hidden
      tabIndex={-1}
      onPress={(event) => dispatchToCell(event, bookTrip)}
      onLongPress={(event) => dispatchToCell(event, blockDay)}
      style={StyleSheet.absoluteFill}
    />
  );
}
