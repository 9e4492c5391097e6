import type { Bucket } from '@fleet/core/finances/buckets';
import type { FieldsOf, Kind } from '@fleet/core/records/kinds';
import type { Period } from '@fleet/core/time/days';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A form edits the record with this id, or starts a new one from these values. */
type FormParams<K extends Kind> = { id?: string; defaults?: Partial<FieldsOf<K>> };

export type TabRoutes = Record<'Dashboard' | 'Trips' | 'Fleet' | 'Finances' | 'More', undefined>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  AdjustmentForm: FormParams<'adjustments'>;
  ExpenseForm: FormParams<'expenses'>;
  Import: undefined;
  Income: { bucket: Bucket };
  Profile: undefined;
  /** With no `vehicleId`, the whole fleet; with null, the records that have no car. */
  Shares: { period: Period; vehicleId?: string | null; only?: 'income' | 'expenses' };
  Trip: { id: string };
  TripForm: FormParams<'trips'>;
  Vehicle: { id: string };
  VehicleForm: FormParams<'vehicles'>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
