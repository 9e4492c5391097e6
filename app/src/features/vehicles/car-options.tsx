import { isSoldBefore } from '@fleet/core/availability/free-cars';
import { memoized, sortBy } from '@fleet/core/collections';
import { comparable } from '@fleet/core/imports/car-reference';
import type { Books } from '@fleet/core/records/books';
import type { Day } from '@fleet/core/time/days';
import { modelName, type Vehicle, type VehicleStatus } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRecords, useToday } from '../../data/hooks';
import type { BadgeProps } from '../../ui/badge';
import { PickerField } from '../../ui/form/choice-fields';
import type { FieldProps } from '../../ui/form/field';
import { dotted } from '../../ui/format';
import type { Option } from '../../ui/pickers/option-sheet';
import { ValueRow } from '../../ui/row';
import type { Matcher } from '../../ui/search';

export const statusBadges: Record<VehicleStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'accent' },
  in_maintenance: { label: 'In maintenance', tone: 'muted' },
  inactive: { label: 'Archived', tone: 'muted' },
};

/** From its `saleDate` on, a car that is not archived shows as sold instead of its `status`. */
export function getStatusBadge(car: Vehicle, today: Day): BadgeProps {
  const isSold = car.status !== 'inactive' && car.saleDate !== null && car.saleDate <= today;
  return isSold ? { label: 'Sold', tone: 'muted' } : statusBadges[car.status];
}

const inOrder = memoized((vehicles: Books['vehicles']) =>
  sortBy(
    vehicles.values(),
    ({ status, name }) =>
      `${status === 'inactive'} ${name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'))}`,
  ),
);

/** The cars by name, with the archived ones last. */
export const useCars = (): Vehicle[] => inOrder(useRecords('vehicles'));

export const isCarFound = (car: Vehicle, matches: Matcher): boolean => matches(car.name, car.plate, modelName(car));

/** A plate or a year to show under a car's name, unless the name already says it. */
export function unlessIn(name: string, detail: string | number | null): string | undefined {
  return detail && !comparable(name).includes(comparable(String(detail))) ? String(detail) : undefined;
}

export function useCarOptions(): Option<string>[] {
  return useCars().map(({ id, name, plate, status }) => ({
    value: id,
    label: name,
    detail: dotted(unlessIn(name, plate), status !== 'active' && statusBadges[status].label),
  }));
}

/** The id to preselect if only one car is in use. Archived cars never count, and sold ones only if all are sold. */
export function useOnlyCar(): string | undefined {
  const today = useToday();
  const unarchivedCars = useCars().filter(({ status }) => status !== 'inactive');
  const ownedCars = unarchivedCars.filter((car) => !isSoldBefore(car, today));
  const [first, second] = ownedCars.length > 0 ? ownedCars : unarchivedCars;
  return second ? undefined : first?.id;
}

interface CarFieldProps {
  /** Names the choice of no car, where there is one. */
  noCar?: string;
  /** The ids of the cars that head the picker. */
  offerFirst?: ReadonlySet<string>;
  /** What else the picker says under a car. */
  noteOn?(vehicleId: string): string | undefined;
}

export function CarField<Values extends FieldValues>({
  noCar,
  offerFirst,
  noteOn,
  ...field
}: FieldProps<Values> & CarFieldProps): ReactNode {
  const { navigate } = useNavigation();
  const offered = sortBy(useCarOptions(), ({ value }) => (offerFirst?.has(value) ? 0 : 1));
  const cars = offered.map(({ value, label, detail }) => ({
    value,
    label,
    // Only the cars in sight of an open picker need their note.
    get detail() {
      return dotted(detail, noteOn?.(value));
    },
  }));
  const options = [...(noCar ? [{ value: null, label: noCar }] : []), ...cars];
  if (options.length === 0)
    return (
      <ValueRow label={field.label} value="Add your first car" isUnset onPress={() => navigate('VehicleForm', {})} />
    );
  return <PickerField {...field} options={options} />;
}
