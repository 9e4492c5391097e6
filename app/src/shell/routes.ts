import type { Bucket } from '@fleet/core/finances/buckets';
import type { FieldsOf, Kind } from '@fleet/core/records/kinds';
import type { TotalQuery } from '@fleet/core/reports/entries-behind';
import type { ReportScope } from '@fleet/core/reports/scope';
import type { Month } from '@fleet/core/time/days';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A form edits the record with this id, or starts a new one from these values. */
export type FormParams<K extends Kind> = { id?: string; defaults?: Partial<FieldsOf<K>> & { id?: string } };

export type TabRoutes = Record<'Dashboard' | 'Trips' | 'Fleet' | 'Finances' | 'More', undefined>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  AdjustmentForm: FormParams<'adjustments'>;
  BlockForm: FormParams<'blocks'>;
  CarReminders: { id: string };
  ComingUp: undefined;
  ConnectBookings: undefined;
  ExpenseForm: FormParams<'expenses'>;
  FreeCars: undefined;
  Guest: { id: string };
  GuestForm: FormParams<'guests'>;
  Guests: undefined;
  Import: undefined;
  Income: { bucket: Bucket };
  Loan: { id: string };
  LoanForm: FormParams<'loans'>;
  MaintenanceForm: FormParams<'maintenance'>;
  Messages: undefined;
  Mileage: { id: string };
  NextPartnerStatement: { partnerId: string; month: Month };
  OwnReminderForm: FormParams<'ownReminders'>;
  Partner: { id: string };
  PartnerForm: FormParams<'partners'>;
  PartnerPaymentForm: FormParams<'partnerPayments'>;
  PartnerShareForm: FormParams<'partnerShares'>;
  PartnerStatement: { id: string };
  Partners: undefined;
  Payout: { id: string };
  Payouts: undefined;
  Phones: undefined;
  Profile: undefined;
  RecurringCosts: { vehicleId?: string } | undefined;
  RecurringExpenseForm: FormParams<'recurringExpenses'>;
  Review: undefined;
  ReviewItem: { id: string };
  Settings: undefined;
  Shares: TotalQuery;
  TaskForm: FormParams<'tasks'>;
  Tasks: undefined;
  TaxSummary: Omit<ReportScope, 'period'> & { year: number };
  TollsToClaim: undefined;
  Trip: { id: string };
  TripForm: FormParams<'trips'>;
  TripFromMail: { id: string };
  UnsentChanges: undefined;
  Vehicle: { id: string };
  VehicleForm: FormParams<'vehicles'>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
