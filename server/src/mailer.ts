import { createTransport } from 'nodemailer';
import { type Settings, SettingsError } from './settings';

export interface OutgoingMail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: OutgoingMail): Promise<void>;
}

/** There is none without `SMTP_URL`. */
export function smtpMailer({ SMTP_URL, MAIL_DOMAIN }: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  if (!/^smtps?:\/\/./i.test(SMTP_URL)) throw new SettingsError('SMTP_URL must start with smtp:// or smtps://.');
  const transport = createTransport(SMTP_URL, { from: { name: 'Rental Fleet', address: `no-reply@${MAIL_DOMAIN}` } });
  // As an object, the address is never read as a list of several.
  return { send: async (mail) => void (await transport.sendMail({ ...mail, to: { name: '', address: mail.to } })) };
}
