import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useMemo } from 'react';
import { PhonesScreen } from '../features/account/phones-screen';
import { ProfileScreen } from '../features/account/profile-screen';
import { AdjustmentForm } from '../features/adjustments/adjustment-form';
import { FreeCarsScreen } from '../features/availability/free-cars-screen';
import { BlockForm } from '../features/blocks/block-form';
import { ComingUpScreen } from '../features/dashboard/coming-up';
import { IncomeScreen } from '../features/dashboard/income-screen';
import { ExpenseForm } from '../features/expenses/expense-form';
import { SharesScreen } from '../features/finances/shares-screen';
import { GuestForm } from '../features/guests/guest-form';
import { GuestScreen } from '../features/guests/guest-screen';
import { GuestsScreen } from '../features/guests/guests-screen';
import { ImportScreen } from '../features/imports/import-screen';
import { LoanForm } from '../features/loans/loan-form';
import { LoanScreen } from '../features/loans/loan-screen';
import { ConnectScreen } from '../features/mail/connect-screen';
import { ReviewItemScreen } from '../features/mail/review-item-screen';
import { ReviewScreen } from '../features/mail/review-screen';
import { TripFromMail } from '../features/mail/trip-from-mail';
import { MaintenanceForm } from '../features/maintenance/maintenance-form';
import { MessagesScreen } from '../features/messages/messages-screen';
import { MileageScreen } from '../features/mileage/mileage-screen';
import { Notifications } from '../features/notifications/notifications';
import { OfflineBanner } from '../features/offline/offline-banner';
import { UnsentChangesScreen } from '../features/offline/unsent-changes-screen';
import { NextPartnerStatementScreen } from '../features/partners/next-statement-screen';
import { PartnerForm } from '../features/partners/partner-form';
import { PartnerScreen } from '../features/partners/partner-screen';
import { PartnersScreen } from '../features/partners/partners-screen';
import { PartnerPaymentForm } from '../features/partners/payment-form';
import { PartnerShareForm } from '../features/partners/share-form';
import { PartnerStatementScreen } from '../features/partners/statement-screen';
import { PayoutScreen } from '../features/payouts/payout-screen';
import { PayoutsScreen } from '../features/payouts/payouts-screen';
import { RecurringCostsScreen } from '../features/recurring-expenses/recurring-costs-screen';
import { RecurringExpenseForm } from '../features/recurring-expenses/recurring-expense-form';
import { OwnReminderForm } from '../features/reminders/own-reminder-form';
import { TaxSummaryScreen } from '../features/reports/tax-summary-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TaskForm } from '../features/tasks/task-form';
import { TasksScreen } from '../features/tasks/tasks-screen';
import { TollsToClaimScreen } from '../features/tolls/tolls-to-claim-screen';
import { TripForm } from '../features/trips/trip-form';
import { TripScreen } from '../features/trips/trip-screen';
import { VehicleForm } from '../features/vehicles/vehicle-form';
import { VehicleScreen } from '../features/vehicles/vehicle-screen';
import { darkTheme, useTheme } from '../ui/theme';
import type { Routes } from './routes';
import { screenLayout } from './screen-layout';
import { Tabs } from './tabs';
import { WorkAhead } from './work-ahead';

const Stack = createNativeStackNavigator<Routes>();

export const Navigator = memo(function Navigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => {
    const { accent: primary, background, card, ink: text, line: border, danger: notification } = theme;
    return {
      ...DefaultTheme,
      dark: theme === darkTheme,
      colors: { primary, background, card, text, border, notification },
    };
  }, [theme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OfflineBanner />
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {/* Each tab has the layout around it. */}
        <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => children} />
        <Stack.Screen name="AdjustmentForm" component={AdjustmentForm} />
        <Stack.Screen name="BlockForm" component={BlockForm} />
        <Stack.Screen name="CarReminders" component={VehicleScreen} />
        <Stack.Screen name="ComingUp" component={ComingUpScreen} />
        <Stack.Screen name="ConnectBookings" component={ConnectScreen} />
        <Stack.Screen name="ExpenseForm" component={ExpenseForm} />
        <Stack.Screen name="FreeCars" component={FreeCarsScreen} />
        <Stack.Screen name="Guest" component={GuestScreen} />
        <Stack.Screen name="GuestForm" component={GuestForm} />
        <Stack.Screen name="Guests" component={GuestsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Income" component={IncomeScreen} />
        <Stack.Screen name="Loan" component={LoanScreen} />
        <Stack.Screen name="LoanForm" component={LoanForm} />
        <Stack.Screen name="MaintenanceForm" component={MaintenanceForm} />
        <Stack.Screen name="Messages" component={MessagesScreen} />
        <Stack.Screen name="Mileage" component={MileageScreen} />
        <Stack.Screen name="NextPartnerStatement" component={NextPartnerStatementScreen} />
        <Stack.Screen name="OwnReminderForm" component={OwnReminderForm} />
        <Stack.Screen name="Partner" component={PartnerScreen} />
        <Stack.Screen name="PartnerForm" component={PartnerForm} />
        <Stack.Screen name="PartnerPaymentForm" component={PartnerPaymentForm} />
        <Stack.Screen name="PartnerShareForm" component={PartnerShareForm} />
        <Stack.Screen name="PartnerStatement" component={PartnerStatementScreen} />
        <Stack.Screen name="Partners" component={PartnersScreen} />
        <Stack.Screen name="Payout" component={PayoutScreen} />
        <Stack.Screen name="Payouts" component={PayoutsScreen} />
        <Stack.Screen name="Phones" component={PhonesScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="RecurringCosts" component={RecurringCostsScreen} />
        <Stack.Screen name="RecurringExpenseForm" component={RecurringExpenseForm} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ReviewItem" component={ReviewItemScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Shares" component={SharesScreen} />
        <Stack.Screen name="TaskForm" component={TaskForm} />
        <Stack.Screen name="Tasks" component={TasksScreen} />
        <Stack.Screen name="TaxSummary" component={TaxSummaryScreen} />
        <Stack.Screen name="TollsToClaim" component={TollsToClaimScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripForm" component={TripForm} />
        <Stack.Screen name="TripFromMail" component={TripFromMail} />
        <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
        <Stack.Screen name="Vehicle" component={VehicleScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleForm} />
      </Stack.Navigator>
      <Notifications />
      <WorkAhead />
    </NavigationContainer>
  );
});
