import type { Problem } from '@fleet/core/imports/upload';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useShortened } from '../../ui/use-shortened';

export function Problems({ problems }: { problems: Problem[] }): ReactNode {
  const { shown, more } = useShortened(problems, 3, 'row');
  return (
    <>
      {shown.map(({ row, message, unreadable }) => {
        const tone = unreadable ? 'danger' : 'warning';
        return (
          <Notice key={`${row} ${message}`} tone={tone}>
            <Text variant="strong" color={tone}>
              Row {row}:
            </Text>{' '}
            {message}
          </Notice>
        );
      })}
      {more}
    </>
  );
}
