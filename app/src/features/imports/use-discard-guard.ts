import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../ui/sheet';
import { isCurrencyRefusal, type Upload } from './use-upload';

const DISCARD = {
  title: 'Discard your choices?',
  text: 'Nothing from this file has been imported yet.',
  yes: 'Discard',
  no: 'Keep choosing',
};

/** Asks before leaving loses the host's choices. Returns the same question, for other ways of losing them. */
export function useDiscardGuard({ choices, rowChoices, commit }: Upload): () => Promise<boolean> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasChosen = [choices, rowChoices].some((made) => Object.keys(made).length > 0);
  const isAtStake = hasChosen && !commit.isPending && !commit.isSuccess && !isCurrencyRefusal(commit.error);

  usePreventRemove(isAtStake, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });
  return async () => !isAtStake || confirm(DISCARD);
}
