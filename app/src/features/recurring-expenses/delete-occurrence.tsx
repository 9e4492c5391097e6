import type { Expense } from '@fleet/core/expenses/expense';
import type { Series } from '@fleet/core/recurring-expenses/recurring-expense';
import { endingBefore } from '@fleet/core/recurring-expenses/repeating';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useEditor } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';

export function DeleteOccurrence({ expense, series }: { expense: Expense; series: Series }): ReactNode {
  const navigation = useNavigation();
  const editor = useEditor();
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);

  async function deleteFromHere(): Promise<void> {
    await editor.update('recurringExpenses', series.id, endingBefore(series, expense));
    if (expense.occurrence === 1) await editor.delete('recurringExpenses', series.id);
  }

  async function finish(deleting: Promise<void>): Promise<void> {
    setAsking(false);
    if (await attempt(deleting, 'Deleted')) navigation.goBack();
  }

  return (
    <>
      <Button kind="danger" label="Delete expense" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title="Delete this expense?" onClose={() => setAsking(false)}>
          <Text color="muted">
            It repeats every {series.every}. Earlier ones stay either way. Receipts go with their expenses, and this
            cannot be undone.
          </Text>
          <Button
            kind="danger"
            label="Delete only this one"
            onPress={() => finish(editor.delete('expenses', expense.id))}
          />
          <Button kind="danger" label="Delete this and later ones" onPress={() => finish(deleteFromHere())} />
        </Sheet>
      )}
    </>
  );
}
