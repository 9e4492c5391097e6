import type { Day } from '@fleet/core/time/days';
import type { ReactNode } from 'react';
import { DayRow } from '../../ui/form/date-fields';
import { Rows, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Upload } from './use-upload';

interface Props {
  proposed: Day;
  hasStatusColumn?: boolean;
  upload: Upload;
}

export function PaidBefore({ proposed, hasStatusColumn, upload: { choices, choose } }: Props): ReactNode {
  return (
    <Stack gap={6}>
      <Rows>
        <DayRow
          label="Already paid, if ended before"
          value={choices.paidBefore ?? proposed}
          onChange={(paidBefore) => choose({ paidBefore })}
        />
      </Rows>
      <Text variant="caption">
        {hasStatusColumn
          ? 'Earlier trips count as earned, unless their status says unpaid or is not understood. The rest count as pending.'
          : 'The file does not say what is paid, so earlier trips count as earned and later ones as pending.'}
      </Text>
    </Stack>
  );
}
