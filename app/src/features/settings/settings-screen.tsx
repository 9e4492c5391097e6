import type { DistanceUnit } from '@fleet/core/account/account';
import { type ReactNode, useState } from 'react';
import { useAccount, useEditor } from '../../data/hooks';
import { optionsOf, PickerRow } from '../../ui/form/choice-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { NumberField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { PushSettings } from '../notifications/push-settings';
import { ZoneChangeWarning } from '../tolls/zone-change-warning';
import { zoneOptions } from './zone-options';

const units = optionsOf<DistanceUnit>({ km: 'Kilometres', mi: 'Miles' });

export function SettingsScreen(): ReactNode {
  const { id, timezone, distanceUnit } = useAccount();
  const editor = useEditor();
  const attempt = useAttempt();
  const setZone = (zone: string): Promise<void> => editor.update('accounts', id, { timezone: zone });
  return (
    <Screen title="Settings">
      <SectionTitle title="Notifications" />
      <PushSettings />
      <SectionTitle title="Reminders become due" />
      <Rows>
        <LeadRow name="registrationLeadDays" label="Registration" unit="days" />
        <LeadRow name="ownReminderLeadDays" label="Your own dates" unit="days" />
        <LeadRow name="leadDistance" label="Oil and other services" unit={distanceUnit} />
      </Rows>
      <SectionTitle title="Time and distance" />
      <ZoneChangeWarning />
      <Rows>
        <PickerRow
          label="Time zone"
          options={zoneOptions(timezone)}
          value={timezone}
          onChange={(zone) => attempt(setZone(zone), 'Time zone changed', () => setZone(timezone))}
        />
        <PickerRow
          label="Distance unit"
          options={units}
          value={distanceUnit}
          onChange={(unit) => attempt(editor.update('accounts', id, { distanceUnit: unit }), 'Saved')}
        />
      </Rows>
      <Text variant="caption">
        Nights and months are counted in this time zone. Changing it shifts the times of private trips, which can move
        income between months and tolls into or out of a trip. The unit only labels your odometer figures; it never
        converts them.
      </Text>
    </Screen>
  );
}

interface Lead {
  name: 'registrationLeadDays' | 'ownReminderLeadDays' | 'leadDistance';
  label: string;
  unit: string;
}

function LeadRow(lead: Lead): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const value = `${useFormat().number(useAccount()[lead.name])} ${lead.unit} before`;
  return (
    <>
      <ValueRow label={lead.label} value={value} onPress={() => setOpen(true)} />
      {isOpen && <LeadSheet {...lead} onClose={() => setOpen(false)} />}
    </>
  );
}

function LeadSheet({ name, label, unit, onClose }: Lead & { onClose(): void }): ReactNode {
  const form = useRecordForm('accounts', { record: useAccount() });
  return (
    <FormSheet title={label} form={form} onClose={onClose}>
      <Rows>
        <NumberField autoFocus control={form.control} name={name} label="Lead time" unit={unit} />
      </Rows>
    </FormSheet>
  );
}
