import { describeDependents, findDependents } from '@fleet/core/edits/dependents';
import type { Change } from '@fleet/core/records/books';
import { type ReactNode, useMemo, useState } from 'react';
import { useAccountData, useBooks } from '../../data/hooks';
import type { OutboxEntry } from '../../data/outbox';
import { discard } from '../../data/parking';
import { getChanges } from '../../data/view';
import { Button } from '../../ui/buttons';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/sheet';
import { useAttempt } from '../../ui/toast';
import { ReceiptSheet } from '../receipts/receipt-sheet';
import { useFix } from './use-fix';

const isNewReceipt = ({ edit }: OutboxEntry): boolean => edit.kind === 'receipts' && edit.action === 'create';

function getDiscardText(entry: OutboxEntry): string {
  if (isNewReceipt(entry))
    return 'The photo is only on this phone. To keep it, choose “View photo” and share it first.';
  // A proxy can answer 502 after the server has committed the write.
  if (!entry.refusal) return 'The server may have saved it already, and then it stays. Otherwise it will be lost.';
  return 'It is only on this phone, so it will be lost.';
}

/** The records that `edit` would now delete, if they exceed its `dependents`. */
function useExceededDependents({ edit, madeAt }: OutboxEntry): Change[] | undefined {
  const books = useBooks();
  return useMemo(() => {
    if (edit.dependents === undefined) return undefined;
    const dependents = findDependents(getChanges(books, { edit: { ...edit, dependents: undefined }, madeAt }), edit);
    return dependents.length > edit.dependents ? dependents : undefined;
  }, [books, edit, madeAt]);
}

/** The reason why the server refused or failed on `entry`, and the host's options. */
export function FailureActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { edit, refusal } = entry;
  const { outbox, sync } = useAccountData();
  const fix = useFix(edit);
  const exceededDependents = useExceededDependents(entry);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const writeAndSync = (write: Promise<void>, toastText: string): Promise<void> => attempt(write, toastText).then(sync);

  async function confirmDependents(dependents: Change[]): Promise<void> {
    const text = `This change also deletes ${describeDependents(dependents)}. That cannot be undone.`;
    if (!(await confirm({ title: 'Go ahead anyway?', text, yes: 'Delete for good' }))) return;
    const confirmedEdit = { ...edit, dependents: dependents.length };
    await writeAndSync(outbox.amend(entry, { edit: confirmedEdit, refusal: undefined }), 'Sending again');
  }

  async function confirmDiscard(): Promise<void> {
    if (await confirm({ title: 'Discard this change?', text: getDiscardText(entry), yes: 'Discard change' }))
      await writeAndSync(discard(outbox, entry), 'Discarded');
  }

  return (
    <>
      <Notice tone="warning">{refusal ?? 'The server could not save this change. The app keeps trying.'}</Notice>
      <Inline wrap>
        {isNewReceipt(entry) && <ViewPhotoButton receiptId={edit.id} />}
        {refusal && fix && !exceededDependents ? <Button small label="Fix it" onPress={fix} /> : null}
        {exceededDependents ? (
          <Button
            small
            kind="neutral"
            label={edit.action === 'delete' ? 'Delete anyway' : 'Save anyway'}
            onPress={() => confirmDependents(exceededDependents)}
          />
        ) : (
          <Button
            small
            kind="neutral"
            label="Try again"
            onPress={() => writeAndSync(outbox.amend(entry, { refusal: undefined }), 'Sending again')}
          />
        )}
        <Button small kind="danger" label="Discard" onPress={confirmDiscard} />
      </Inline>
    </>
  );
}

function ViewPhotoButton({ receiptId }: { receiptId: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small label="View photo" onPress={() => setOpen(true)} />
      {isOpen && <ReceiptSheet receipt={{ id: receiptId }} onClose={() => setOpen(false)} />}
    </>
  );
}
