import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useClient } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { SwitchRow } from '../../ui/form/choice-fields';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { usePush } from './use-push';

export function PushSettings(): ReactNode {
  const { push } = useClient().device;
  const { status, setOn, askPermission } = usePush();
  if (!status) return null;
  const isBlocked = status.isOn && !status.isAllowed;
  return (
    <>
      <Rows>
        <SwitchRow label="Push on this phone" value={status.isOn} onChange={setOn} />
      </Rows>
      {isBlocked && !status.hasAsked && <Button icon={Bell} label="Allow notifications" onPress={askPermission} />}
      {isBlocked && status.hasAsked && (
        <Notice tone="warning" icon={BellOff} onPress={push.openSettings}>
          Your phone blocks notifications. Open its settings
        </Notice>
      )}
      <Text variant="caption">
        Bookings, trip changes, payouts, due reminders and support replies. While the app is closed, your phone decides
        how often it looks for news. Reminders show on the Dashboard and in Fleet either way.
      </Text>
    </>
  );
}

/** Offers the system's prompt where its use is plain to see, until it has been answered. */
export function PermissionInvite(): ReactNode {
  const { status, askPermission } = usePush();
  if (!status?.isOn || status.isAllowed || status.hasAsked) return null;
  return (
    <Notice tone="info" icon={Bell} onPress={askPermission}>
      Notify me when one is due
    </Notice>
  );
}
