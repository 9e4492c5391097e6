import { Refusal } from '@fleet/core/refusal';
import { toByteArray } from 'base64-js';
import { type ErrorCode, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PickPicture } from '../camera';

const reasons: Record<ErrorCode, string> = {
  camera_unavailable: 'This phone’s camera is not available',
  permission: 'Allow the camera and photos in this phone’s settings',
  others: 'That picture could not be read',
};

export const pickPicture: PickPicture = async (source, { longestSide, quality }) => {
  const { assets, didCancel, errorCode } = await (source === 'camera' ? launchCamera : launchImageLibrary)({
    mediaType: 'photo',
    maxWidth: longestSide,
    maxHeight: longestSide,
    quality,
    includeBase64: true,
    // JPEG rather than HEIC, which an accountant's computer may not open.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return undefined;
  const text = assets?.[0]?.base64;
  if (!text) throw new Refusal('unreadable_file', reasons[errorCode ?? 'others']);
  return toByteArray(text);
};
