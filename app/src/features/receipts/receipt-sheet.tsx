import { formatOf } from '@fleet/core/receipts/image';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAccountData, useClient } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Inline, Stack } from '../../ui/layout';
import { EmptyState, Working } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { size } from '../../ui/theme';
import { failureText } from '../../ui/toast';
import type { ShownReceipt } from './use-receipt-draft';

interface Props {
  receipt: ShownReceipt;
  onRemove?(id: string): void;
  onClose(): void;
}

export function ReceiptSheet({ receipt, onRemove, onClose }: Props): ReactNode {
  const { images } = useAccountData();
  const { device } = useClient();
  const {
    data: image,
    error,
    refetch,
  } = useQuery({
    queryKey: ['receipt', receipt.id],
    queryFn: () => receipt.image ?? images.read(receipt.id),
    staleTime: Infinity,
  });

  function share(contents: Uint8Array): Promise<void> {
    const { type, extension } = formatOf(contents);
    return device.share({ name: `receipt.${extension}`, type, contents });
  }

  function remove(): void {
    onRemove?.(receipt.id);
    onClose();
  }

  return (
    <Sheet tall title="Receipt" onClose={onClose}>
      <Stack grow>
        {image && <Picture image={image} />}
        {!image && !error && <Working text="Fetching the receipt…" />}
        {error && (
          <EmptyState icon={ImageOff} title="This receipt is not on this phone" text={failureText(error)}>
            <Button label="Try again" onPress={refetch} />
          </EmptyState>
        )}
      </Stack>
      <Inline spread wrap style={styles.actions}>
        {onRemove && <Button small kind="danger" label="Remove receipt" onPress={remove} />}
        {image && <Button small kind="secondary" icon={Share} label="Share" onPress={() => share(image)} />}
      </Inline>
    </Sheet>
  );
}

function Picture({ image }: { image: Uint8Array }): ReactNode {
  const source = useMemo(() => ({ uri: `data:${formatOf(image).type};base64,${fromByteArray(image)}` }), [image]);
  return (
    <Image accessible aria-label="Photo of the receipt" source={source} resizeMode="contain" style={styles.picture} />
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 }, actions: { paddingBottom: size.margin } });
