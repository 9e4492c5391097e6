import type { ReactNode } from 'react';
import { MessagesRow } from '../features/messages/messages-row';
import { MessagesScreen } from '../features/messages/messages-screen';
import { Rows } from '../ui/layout';

export type SupportRoutes = { Messages: undefined };

export const supportScreens = { Messages: MessagesScreen };

export function SupportMoreRows(): ReactNode {
  return (
    <Rows>
      <MessagesRow />
    </Rows>
  );
}
