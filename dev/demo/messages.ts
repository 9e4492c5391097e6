import { instantOf } from '@fleet/core/time/zones';
import { appendMessage } from '@fleet/server/messages/append';
import type { Write } from '@fleet/server/records/write';

/** A conversation with support, whose reply is still unread. */
export async function addDemoMessages(write: Write): Promise<void> {
  const minutesAgo = (minutes: number): Write => ({
    ...write,
    now: instantOf(Date.parse(write.now) - minutes * 60_000),
  });
  await appendMessage(minutesAgo(95), { handTo: 'person' });
  await appendMessage(minutesAgo(94), { body: 'A guest paid me for a cracked windshield. Is that a trip?' });
  await appendMessage(minutesAgo(70), {
    sender: 'agent',
    agentName: 'Robin',
    body: 'It’s an adjustment. Open their trip and tap Add adjustment, then log the new glass as a repair.',
    handTo: 'assistant',
  });
}
