import type { Bucket } from '@fleet/core/finances/buckets';
import type { FieldsOf, Kind } from '@fleet/core/records/kinds';
import type { Period } from '@fleet/core/time/days';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CareRoutes } from '../wiring/care';
import type { CostsRoutes } from '../wiring/costs';
import type { MailRoutes } from '../wiring/mail';
import type { OfflineRoutes } from '../wiring/offline';
import type { ReportsRoutes } from '../wiring/reports';
import type { ScheduleRoutes } from '../wiring/schedule';
import type { StatementsRoutes } from '../wiring/statements';
import type { SupportRoutes } from '../wiring/support';

/** A form edits the record with this id, or starts a new one from these values. */
export type FormParams<K extends Kind> = { id?: string; defaults?: Partial<FieldsOf<K>> & { id?: string } };

export type TabRoutes = Record<'Dashboard' | 'Trips' | 'Fleet' | 'Finances' | 'More', undefined>;

export type Routes = ScheduleRoutes &
  CareRoutes &
  MailRoutes &
  OfflineRoutes &
  ReportsRoutes &
  SupportRoutes &
  CostsRoutes &
  StatementsRoutes & {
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
