import type { PickPicture } from './camera';

export type CostsDevice = { pickPicture: PickPicture };
