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
  const { isOn, isAllowed, hasAsked } = status;
  const isBlocked = isOn && !isAllowed;

  /** The switch shows whether anything would arrive, so turning it on also takes the phone's permission. */
  async function turn(on: boolean): Promise<void> {
    await setOn(on);
    if (on && !isAllowed) await (hasAsked ? push.openSettings() : askPermission());
  }

  return (
    <>
      <Rows>
        <SwitchRow label="Push on this phone" value={isOn && isAllowed} onChange={turn} />
      </Rows>
      {isBlocked && !hasAsked && <Button icon={Bell} label="Allow notifications" onPress={askPermission} />}
      {isBlocked && hasAsked && (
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
