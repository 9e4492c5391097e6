import { sortBy } from '@fleet/core/collections';
import type { Problem } from '@fleet/core/imports/upload';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useShortened } from '../../ui/use-shortened';

export function Problems({ problems }: { problems: Problem[] }): ReactNode {
  const { shown, more } = useShortened(
    sortBy(problems, ({ cutOff }) => (cutOff ? 0 : 1)),
    3,
    'row',
  );
  return (
    <>
      {shown.map(({ row, message, unreadable, cutOff }) => {
        const tone = unreadable ? 'danger' : 'warning';
        return (
          <Notice key={`${row} ${message}`} tone={tone}>
            <Text variant="strong" color={tone}>
              Row {row}:
            </Text>{' '}
            {message}
            {cutOff && ' Everything from this row on may be missing. Download the file again.'}
          </Notice>
        );
      })}
      {more}
    </>
  );
}
