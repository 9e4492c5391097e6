import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { DashboardScreen } from '../features/dashboard/dashboard-screen';
import { FinancesScreen } from '../features/finances/finances-screen';
import { UnreadDot } from '../features/messages/unread-dot';
import { MoreScreen } from '../features/more/more-screen';
import { TripsScreen } from '../features/trips/trips-screen';
import { FleetScreen } from '../features/vehicles/fleet-screen';
import { Tappable } from '../ui/buttons';
import { type Glyph, Icon } from '../ui/icon';
import { Inline } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import type { TabRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { whenIdle } from './when-idle';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons: Record<keyof TabRoutes, Glyph> = {
  Dashboard: LayoutDashboard,
  Trips: CalendarDays,
  Fleet: Car,
  Finances: ChartColumn,
  More: Ellipsis,
};

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Fleet" component={FleetScreen} />
      <Tab.Screen name="Finances" component={FinancesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  useEffect(() => whenIdle(Object.keys(icons).map((name) => () => navigation.preload(name))), [navigation]);
  return (
    <Inline
      role="tablist"
      aria-label="Main"
      gap={0}
      style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.line, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Inline>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ name, isSelected, navigation }: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Tappable role="tab" aria-selected={isSelected} onPress={() => navigation.navigate(name)} style={styles.tab}>
      <Icon glyph={icons[name]} color={color} size={24} />
      <Text color={color} maxFontSizeMultiplier={1.1} style={[styles.label, isSelected && styles.current]}>
        {name}
      </Text>
      {name === 'More' && <UnreadDot />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 9 },
  label: { fontSize: 11 },
  current: { fontWeight: '700' },
});
