import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type { Account } from '@fleet/core/account/account';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerOptions } from 'smtp-server';
import { withPolicy } from '../db/scope';
import { isLockTimeout, writeAccount } from '../records/write';
import type { Services } from '../services';
import { type Settings, SettingsError } from '../settings';
import { deliver, readMail } from './deliver';

const MAIL_LIMIT_BYTES = 25 * 1024 * 1024;
const SENDER_HUNG_UP = 'ECONNECTION';

class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

export interface MailListener {
  port: number;
  /** Resolves once the mail in hand is stored. */
  stop(): Promise<void>;
}

/** Takes mail for the accounts' forwarding addresses, and for no other. It never sends or relays any. */
export async function startMailListener(services: Services): Promise<MailListener> {
  const { settings, log } = services;
  const inHand = new Set<Promise<void>>();

  /** A failure that is not a refusal is ours, so the sender is asked to try again. */
  function answer(work: Promise<unknown>, reply: (error?: Error) => void): void {
    const answered = work
      .then(
        () => reply(),
        (err: NodeJS.ErrnoException) => {
          if (err instanceof SmtpRefusal) return reply(err);
          if (err.code !== SENDER_HUNG_UP && !isLockTimeout(err)) services.reportError(err, { during: 'mail intake' });
          reply(new SmtpRefusal(451, 'The mail cannot be stored now; try again later'));
        },
      )
      .finally(() => inHand.delete(answered));
    inHand.add(answered);
  }

  const smtp = new SMTPServer({
    ...(await encryption(settings)),
    name: settings.MAIL_DOMAIN,
    size: MAIL_LIMIT_BYTES,
    maxClients: 50,
    closeTimeout: 5000,
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, reply) => answer(accountAt(services, address), reply),
    onData(stream, { envelope }, reply) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      answer(take(services, stream, recipients), reply);
    },
  });
  smtp.on('error', (err) => log.warn({ err }, 'a mail connection failed'));
  await once(smtp.listen(settings.SMTP_PORT, settings.HOST), 'listening');
  return {
    port: (smtp.server.address() as AddressInfo).port,
    async stop() {
      await new Promise<void>((resolve) => smtp.close(resolve));
      await Promise.all(inHand);
    },
  };
}

/** Without a certificate STARTTLS is off, since the library would fall back on a key that anyone can read. */
async function encryption({ SMTP_TLS_KEY, SMTP_TLS_CERT }: Settings): Promise<SMTPServerOptions> {
  if (!SMTP_TLS_KEY && !SMTP_TLS_CERT) return { disabledCommands: ['AUTH', 'STARTTLS'] };
  const [key, cert] = await Promise.all([readFile(SMTP_TLS_KEY ?? ''), readFile(SMTP_TLS_CERT ?? '')]).catch(() => {
    throw new SettingsError('SMTP_TLS_KEY and SMTP_TLS_CERT must each name a PEM file that the server can read.');
  });
  return { key, cert, disabledCommands: ['AUTH'] };
}

async function accountAt(
  { database }: Services,
  recipient: string,
): Promise<Pick<Account, 'id' | 'currency' | 'timezone'>> {
  const address = recipient.toLowerCase();
  const account = await withPolicy(database, 'mail_recipient', address, (tx) =>
    tx
      .selectFrom('accounts')
      .select(['id', 'currency', 'timezone'])
      .where('forwardingAddress', '=', address)
      .executeTakeFirst(),
  );
  if (!account) throw new SmtpRefusal(550, 'There is no such address here');
  return account;
}

async function take(services: Services, stream: SMTPServerDataStream, recipients: string[]): Promise<void> {
  const parts: Buffer[] = [];
  for await (const part of stream) if (!stream.sizeExceeded) parts.push(part);
  if (stream.sizeExceeded) throw new SmtpRefusal(552, 'The mail is larger than 25 MB');

  const raw = Buffer.concat(parts);
  for (const recipient of recipients) {
    const account = await accountAt(services, recipient);
    const mail = await readMail(raw, account);
    await writeAccount(services, account.id, (write) => deliver(write, mail));
  }
}
