import type { Problem } from '@fleet/core/imports/upload';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { EmptyState, Notice } from '../../ui/notice';

/** Shown when the file `fileName` has no row in the account's currency. */
export function OtherCurrencyResult({ fileName }: { fileName: string }): ReactNode {
  const { navigate } = useNavigation();
  const { currency } = useAccount();
  return (
    <EmptyState
      icon={FileSpreadsheet}
      title={`This file is not in ${currency}`}
      text={`The app converts no amounts, so nothing was added to your totals. ${fileName} waits under Needs review.`}
    >
      <Button kind="secondary" label="Open Needs review" onPress={() => navigate('Review')} />
    </EmptyState>
  );
}

/** Links to Needs review if any of an import's `problems` is a row in another currency. */
export function OtherCurrencyNotice({ problems }: { problems: Problem[] }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const rowCount = problems.filter(({ otherCurrency }) => otherCurrency).length;
  if (rowCount === 0) return null;
  return (
    <Notice tone="warning" onPress={() => navigate('Review')}>
      {format.count(rowCount, 'row')} in another currency went to Needs review
    </Notice>
  );
}
