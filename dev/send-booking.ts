import { randomInt } from 'node:crypto';
import { addDays, laterOf } from '@fleet/core/time/days';
import { dayIn } from '@fleet/core/time/zones';
import { readAccount, withPolicy } from '@fleet/server/db/scope';
import { findRecords } from '@fleet/server/records/store';
import { DEMO_EMAIL } from './demo/accounts';
import { inventTripMail } from './invented/mail';
import { developmentDatabase } from './postgres';
import { sendMail } from './send-mail';
import { developmentServices } from './services';

function notRunning(): never {
  console.error('Start `npm run dev` first, and run this beside it.');
  process.exit(1);
}

const { database, settings, now } = await developmentServices({
  ...process.env,
  DATABASE_URL: await developmentDatabase(),
});
const account =
  (await withPolicy(database, 'sign_in_email', DEMO_EMAIL, (tx) =>
    tx.selectFrom('accounts').selectAll().where('email', '=', DEMO_EMAIL).executeTakeFirst(),
  )) ?? notRunning();
const booked = await readAccount(database, account.id, async (scope) => {
  const [mazda] = await findRecords(scope, 'vehicles', { make: 'Mazda' });
  return findRecords(scope, 'trips', { vehicleId: mazda?.id ?? null });
});
await database.close();

const freeFrom = booked.map(({ returnLocal }) => returnLocal).reduce(laterOf, dayIn(now(), account.timezone));
const trip = {
  reservation: String(randomInt(90_000_000, 100_000_000)),
  guest: 'Avery',
  car: 'Mazda CX-5 2023',
  pickup: `${addDays(freeFrom, 1)}T10:00`,
  back: `${addDays(freeFrom, 5)}T10:00`,
  earnings: '$261.72',
};
const mail = await inventTripMail('booked', trip, now());
await sendMail(settings.SMTP_PORT, account.forwardingAddress, mail, settings.HOST).catch(notRunning);
console.log(
  `Sent Avery’s booking of the CX-5 from ${addDays(freeFrom, 1)}. Watch it arrive under Trips, as ${DEMO_EMAIL}.`,
);
