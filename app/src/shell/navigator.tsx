import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useMemo } from 'react';
import { ProfileScreen } from '../features/account/profile-screen';
import { AdjustmentForm } from '../features/adjustments/adjustment-form';
import { IncomeScreen } from '../features/dashboard/income-screen';
import { ExpenseForm } from '../features/expenses/expense-form';
import { SharesScreen } from '../features/finances/shares-screen';
import { ImportScreen } from '../features/imports/import-screen';
import { Notifications } from '../features/notifications/notifications';
import { OfflineBanner } from '../features/offline/offline-banner';
import { TripForm } from '../features/trips/trip-form';
import { TripScreen } from '../features/trips/trip-screen';
import { VehicleForm } from '../features/vehicles/vehicle-form';
import { VehicleScreen } from '../features/vehicles/vehicle-screen';
import { darkTheme, useTheme } from '../ui/theme';
import { careScreens } from '../wiring/care';
import { costsScreens } from '../wiring/costs';
import { mailScreens } from '../wiring/mail';
import { offlineScreens } from '../wiring/offline';
import { reportsScreens } from '../wiring/reports';
import { scheduleScreens } from '../wiring/schedule';
import { statementsScreens } from '../wiring/statements';
import { supportScreens } from '../wiring/support';
import { withCrashBoundary } from './crash-boundary';
import type { Routes } from './routes';
import { Tabs } from './tabs';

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
      <Stack.Navigator screenLayout={withCrashBoundary} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AdjustmentForm" component={AdjustmentForm} />
        <Stack.Screen name="ExpenseForm" component={ExpenseForm} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Income" component={IncomeScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Shares" component={SharesScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripForm" component={TripForm} />
        <Stack.Screen name="Vehicle" component={VehicleScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleForm} />
        {Object.entries({
          ...scheduleScreens,
          ...careScreens,
          ...mailScreens,
          ...offlineScreens,
          ...reportsScreens,
          ...supportScreens,
          ...costsScreens,
          ...statementsScreens,
        }).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as never} component={screen as never} />
        ))}
      </Stack.Navigator>
      <Notifications />
    </NavigationContainer>
  );
});
