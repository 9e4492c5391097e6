import { useConfirm } from '../../ui/sheet';
import { useConfirmLeave } from '../../ui/use-confirm-leave';
import { isCurrencyRefusal, type Upload } from './use-upload';

const DISCARD = {
  title: 'Discard your choices?',
  text: 'Nothing from this file has been imported yet.',
  yes: 'Discard',
  no: 'Keep choosing',
};

/** Asks before leaving loses the host's choices. Returns the same question, for other ways of losing them. */
export function useDiscardGuard({ choices, rowChoices, commit }: Upload): () => Promise<boolean> {
  const confirm = useConfirm();
  const hasChosen = [choices, rowChoices].some((made) => Object.keys(made).length > 0);
  const hasUnsavedChoices = hasChosen && !commit.isPending && !commit.isSuccess && !isCurrencyRefusal(commit.error);

  useConfirmLeave(hasUnsavedChoices, DISCARD);
  return async () => !hasUnsavedChoices || confirm(DISCARD);
}
