import { createTransport } from 'nodemailer';

/** Hands a mail to the listener on this machine, as a mail provider would. It rejects with the listener's refusal. */
export async function sendMail(port: number, to: string, raw: Buffer | string, host = '127.0.0.1'): Promise<void> {
  const envelope = { from: 'forwarder@example.com', to };
  await createTransport({ host, port, ignoreTLS: true }).sendMail({ envelope, raw });
}
