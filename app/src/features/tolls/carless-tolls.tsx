import { tollsWithoutCar } from '@fleet/core/tolls/trip-tolls';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

export function CarlessTolls(): ReactNode {
  const format = useFormat();
  const { length } = tollsWithoutCar(useRecords('expenses'));
  if (length === 0) return null;
  return (
    <Notice tone="warning">
      This leaves out {format.count(length, 'toll')} with no car. Import the statement again, and pick the car for each
      tag.
    </Notice>
  );
}
