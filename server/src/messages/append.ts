import { randomUUID } from 'node:crypto';
import { messages } from '@fleet/core/messages/message';
import { appended } from '@fleet/core/messages/message-rules';
import type { DraftOf } from '@fleet/core/records/kinds';
import { answer, saveChanges } from '../records/store';
import type { Write } from '../records/write';

const blank = { ...messages.create.parse({}), ...messages.managed.parse({}) };

/** Adds a message that the server writes, for the assistant or an agent. */
export async function appendMessage(write: Write, message: Partial<DraftOf<'messages'>>): Promise<void> {
  await saveChanges(write, await answer(write, appended({ ...blank, id: randomUUID(), ...message }, write)));
}
