import type { PushSender } from './push-sender';

export interface CareDevice {
  push: PushSender;
}
