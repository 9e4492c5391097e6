import { deletionOf } from '@fleet/core/edits/deletion';
import { describeDependents, findDependents } from '@fleet/core/edits/dependents';
import { answerFrom } from '@fleet/core/edits/lookup';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useBooks, useEditor } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { useOfferToEndCosts } from '../recurring-expenses/use-offer-to-end-costs';
import { PartnerReversalNotices } from './partner-reversal-notices';

export function DeleteVehicle({ car }: { car: Vehicle }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label="Delete car" onPress={() => setAsking(true)} />
      {isAsking && <DeleteSheet car={car} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteSheet({ car, onClose }: { car: Vehicle; onClose(): void }): ReactNode {
  const { navigate } = useNavigation();
  const editor = useEditor();
  const attempt = useAttempt();
  const format = useFormat();
  const offerToEndCosts = useOfferToEndCosts(car);
  const changes = answerFrom(useBooks(), deletionOf('vehicles', [car.id]));
  const history = findDependents(changes, { action: 'delete', kind: 'vehicles', id: car.id });
  const offersArchive = history.length > 0 && car.status !== 'inactive';

  async function finish(work: Promise<void>, done: string): Promise<boolean> {
    onClose();
    const worked = await attempt(work, done);
    if (worked) navigate('Tabs', { screen: 'Fleet' }, { pop: true });
    return worked;
  }

  async function archive(): Promise<void> {
    if (await finish(editor.update('vehicles', car.id, { status: 'inactive' }), 'Archived'))
      await offerToEndCosts(car.saleDate);
  }

  return (
    <Sheet title={`Delete ${car.name}?`} onClose={onClose}>
      <Text color="muted">
        {history.length > 0 &&
          `This also deletes ${describeDependents(history, format.count)}, and changes your past totals. `}
        It cannot be undone.
        {offersArchive && ' Archiving takes the car out of use and keeps its history.'}
      </Text>
      <PartnerReversalNotices vehicleId={car.id} />
      {offersArchive && <Button label="Archive" onPress={archive} />}
      <Button
        kind="danger"
        label={history.length > 0 ? `Delete with ${format.count(history.length, 'record')}` : 'Delete'}
        onPress={() => finish(editor.delete('vehicles', car.id), 'Deleted')}
      />
    </Sheet>
  );
}
