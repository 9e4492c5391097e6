import { push } from './push-sender';

export const careDevice = { push };
