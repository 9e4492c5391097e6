import { formatOf, RECEIPT_SCALE } from '@fleet/core/receipts/image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/hooks';
import type { PictureSource } from '../../device/camera';
import { Chip, IconButton } from '../../ui/buttons';
import { LabelledRow } from '../../ui/form/field';
import { Inline, Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { failureText } from '../../ui/toast';
import { ReceiptSheet } from './receipt-sheet';
import type { ReceiptDraft, ShownReceipt } from './use-receipt-draft';

/** The row of a form that adds, shows and removes its receipts. */
export function ReceiptRow({ draft }: { draft: ReceiptDraft }): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const [viewed, setViewed] = useState<ShownReceipt>();
  const { shown } = draft;
  return (
    <>
      <LabelledRow label={shown.length > 1 ? 'Receipts' : 'Receipt'}>
        <Inline wrap>
          {shown.map((receipt, at) => (
            <Chip
              key={receipt.id}
              icon={Paperclip}
              label={shown.length > 1 ? `Photo ${at + 1}` : 'View photo'}
              onPress={() => setViewed(receipt)}
            />
          ))}
          <IconButton icon={Camera} label="Add a receipt" onPress={() => setAdding(true)} />
        </Inline>
      </LabelledRow>
      {isAdding && <AddSheet onPick={draft.add} onClose={() => setAdding(false)} />}
      {viewed && <ReceiptSheet receipt={viewed} onRemove={draft.remove} onClose={() => setViewed(undefined)} />}
    </>
  );
}

function AddSheet({ onPick, onClose }: { onPick(image: Uint8Array): void; onClose(): void }): ReactNode {
  const { pickPicture } = useClient().device;
  const [failure, setFailure] = useState<string>();

  // The sheet stays open meanwhile, as iOS shows no picker over one that is closing.
  async function pick(source: PictureSource): Promise<void> {
    try {
      const image = await pickPicture(source, RECEIPT_SCALE);
      if (!image) return;
      // What the server would refuse is refused now, while the paper is still at hand.
      formatOf(image);
      onPick(image);
      onClose();
    } catch (error) {
      setFailure(failureText(error));
    }
  }

  return (
    <Sheet title="Add a receipt" onClose={onClose}>
      <Rows>
        <Row icon={Camera} tone="accent" title="Take a photo" onPress={() => pick('camera')} />
        <Row icon={Images} title="Choose a photo" onPress={() => pick('library')} />
      </Rows>
      {failure ? <Notice tone="danger">{failure}</Notice> : null}
    </Sheet>
  );
}
