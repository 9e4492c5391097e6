import { Refusal } from '@fleet/core/refusal';
import type { PickPicture } from '../../app/src/device/camera';
import { pickFile } from './pick-file';

/** A file stands in for the camera too. */
export const pickPicture: PickPicture = async (_source, { longestSide, quality }) => {
  const file = await pickFile('image/*');
  if (!file) return undefined;
  const picture = await createImageBitmap(file.contents).catch(() => {
    throw new Refusal('unreadable_file', 'That picture could not be read');
  });
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
};
