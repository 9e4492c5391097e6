import { simpleParser } from 'mailparser';
import { inventMail } from '../dev/invented/mail';
import { sendMail } from '../dev/send-mail';
import { sample } from './server';

export const expectedMails = JSON.parse(sample('mail/expected.json'));

/** By the number that starts its name. */
export const sampleMail = (number) => sample(`mail/${expectedMails[number - 1].file}`);

/** A sample as plain text, after `change`. */
export async function rewrittenMail(number, change, { subject, sentAt, from } = {}) {
  const mail = await simpleParser(sampleMail(number));
  return inventMail(subject ?? mail.subject, change(mail.text), sentAt ?? mail.date, from ?? mail.from.text);
}

/** A new host who can be sent mail, over SMTP. Unless told otherwise, they own the samples' four cars. */
export async function hostWithMail(server, { cars = JSON.parse(sample('account.json')).vehicles, ...details } = {}) {
  const host = await server.newHost(details);
  for (const { listingId, name, make, model, year, plate, vin } of cars)
    await host.post('/vehicles', { name, make, model, year, plate, vin, platformVehicleRef: listingId });
  return {
    ...host,
    mail: async (raw) =>
      sendMail(server.smtpPort, host.forwardingAddress, typeof raw === 'number' ? sampleMail(raw) : await raw),
    trip: async (reservation) => (await host.list('/trips')).find(({ externalRef }) => externalRef === reservation),
  };
}
