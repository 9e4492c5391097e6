import { push } from './push-log';

export const careDevice = { push };
