import { Refusal } from '@fleet/core/refusal';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccountData, useClient, useOnline } from '../../data/hooks';
import { NoAnswer, type Send } from '../../data/http';
import type { OutgoingFile } from '../../device/device';
import { Tappable } from '../../ui/buttons';
import type { Glyph } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

interface Props {
  icon: Glyph;
  title: string;
  subtitle: string;
  needsConnection?: boolean;
  makeFile(send: Send): OutgoingFile | Promise<OutgoingFile>;
}

/** Makes a file and opens the share sheet with it. A failure shows in the row, since a sheet would hide a toast. */
export function ExportRow({ icon, title, subtitle, needsConnection, makeFile }: Props): ReactNode {
  const { device } = useClient();
  const { send } = useAccountData();
  const theme = useTheme();
  const isOutOfReach = !useOnline() && needsConnection;
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: async () => device.share(await makeFile(send)),
  });
  return (
    <Tappable aria-busy={isPending} disabled={isOutOfReach || isPending} onPress={() => mutate()}>
      <Row
        icon={icon}
        tone="accent"
        title={title}
        subtitle={isOutOfReach ? 'Needs a connection' : subtitle}
        trailing={isPending && <ActivityIndicator aria-hidden color={theme.accent} />}
      >
        {error && (
          <Text role="alert" variant="caption" color="danger">
            {error instanceof Refusal || error instanceof NoAnswer ? error.message : 'The file could not be shared'}.
            Tap to try again.
          </Text>
        )}
      </Row>
    </Tappable>
  );
}
