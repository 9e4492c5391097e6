import { type Kind, kinds } from '@fleet/core/records/kinds';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEditor } from '../../data/hooks';
import { Button } from '../buttons';
import { useConfirm } from '../sheet';
import { useAttempt } from '../toast';

/** Asks, deletes the record and leaves its screen. */
export function DeleteButton({
  kind,
  id,
  warning = 'This cannot be undone.',
}: {
  kind: Kind;
  id: string;
  warning?: string;
}): ReactNode {
  const navigation = useNavigation();
  const editor = useEditor();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { noun } = kinds[kind];

  async function remove(): Promise<void> {
    const isSure = await confirm({ title: `Delete this ${noun}?`, text: warning, yes: 'Delete' });
    if (isSure && (await attempt(editor.delete(kind, id), 'Deleted'))) navigation.goBack();
  }

  return <Button kind="danger" label={`Delete ${noun}`} onPress={remove} />;
}
