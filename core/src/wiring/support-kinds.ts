import { messages } from '../messages/message';
import { threads } from '../messages/thread';
import type { Reference } from '../records/references';

export const supportKinds = { messages, threads };

export const supportReferences: Reference[] = [];
