import type { FieldsOf } from '@fleet/core/records/kinds';
import { useEditor } from '../../data/hooks';
import { failureText, useToast } from '../../ui/toast';

/** Puts a message in the outbox. Resolves to whether that worked, and says so if not. */
export function useSend(): (message: Partial<FieldsOf<'messages'>>) => Promise<boolean> {
  const editor = useEditor();
  const toast = useToast();
  return async (message) => {
    const id = await editor.create('messages', message).catch((error) => toast({ text: failureText(error) }));
    return id !== undefined;
  };
}
