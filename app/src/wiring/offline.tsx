import type { ReactNode } from 'react';
import { PhonesScreen } from '../features/account/phones-screen';
import { UnsentChangesScreen } from '../features/offline/unsent-changes-screen';

export type OfflineRoutes = { Phones: undefined; UnsentChanges: undefined };

export const offlineScreens = { Phones: PhonesScreen, UnsentChanges: UnsentChangesScreen };

export function OfflineMoreRows(): ReactNode {
  return null;
}
