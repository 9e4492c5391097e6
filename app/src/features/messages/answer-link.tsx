import type { Link } from '@fleet/core/messages/message';
import { CommonActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import type { TabRoutes } from '../../shell/routes';
import { Button } from '../../ui/buttons';

const tabs: string[] = ['Dashboard', 'Trips', 'Fleet', 'Finances', 'More'] satisfies (keyof TabRoutes)[];

/** Where a route's name is not what a host calls the screen. */
const labels: Record<string, string> = { Shares: 'See the records', Review: 'Open Needs review' };

/** Opens the screen that an answer names. */
export function AnswerLink({ screen, params = {} }: Link): ReactNode {
  const navigation = useNavigation();
  const isTab = tabs.includes(screen);
  // A newer server may name a screen that this version of the app lacks.
  if (!isTab && !navigation.getState()?.routeNames.some((name) => name === screen)) return null;

  const action = isTab
    ? CommonActions.navigate('Tabs', { screen }, { pop: true })
    : CommonActions.navigate(screen, params);
  const label = labels[screen] ?? `Open ${screen.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)}`;
  return <Button small kind="secondary" icon={ArrowRight} label={label} onPress={() => navigation.dispatch(action)} />;
}
