import { pickPicture } from './camera';

export const costsDevice = { pickPicture };
