import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type Question, useConfirm } from './sheet';

/**
 * While `hasUnsavedInput` is true, navigating away from the screen requires confirming `question`.
 * Returns a function that goes back without confirmation.
 */
export function useConfirmLeave(hasUnsavedInput: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const skipsConfirmation = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (skipsConfirmation.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    skipsConfirmation.current = true;
    navigation.goBack();
  };
}
