import { type Cents, toDecimal } from '@fleet/core/money/cents';
import type { Instant, LocalTime } from '@fleet/core/time/zones';
import MailComposer from 'nodemailer/lib/mail-composer';

export interface InventedTrip {
  reservation: string;
  guest: string;
  /** `Mazda CX-5 2023` */
  car: string;
  pickup: LocalTime;
  back: LocalTime;
  earnings: string;
}

const TURO = 'Turo <noreply@mail.turo.com>';
const clock = new Intl.DateTimeFormat('en-US', { dateStyle: 'short', timeStyle: 'short', timeZone: 'UTC' });
const written = (local: LocalTime): string => clock.format(Date.parse(`${local}Z`)).replace(',', '');

export function inventMail(subject: string, text: string, sentAt: Instant, from = TURO): Promise<Buffer> {
  return new MailComposer({ from, subject, text, date: new Date(sentAt) }).compile().build();
}

/** A mail about a trip, as Turo writes it. */
export function inventTripMail(news: 'booked' | 'changed', trip: InventedTrip, sentAt: Instant): Promise<Buffer> {
  const { reservation, guest, car, pickup, back, earnings } = trip;
  const model = car.replace(/ \d{4}$/, '');
  const subject =
    news === 'booked'
      ? `${guest}’s trip with your ${model} is booked!`
      : `${guest} has changed their trip with your ${model} (${reservation})`;
  const block = [
    car,
    `booked by ${guest}`,
    `Trip start: ${written(pickup)}`,
    `Trip end: ${written(back)}`,
    `You earn: ${earnings}`,
    `Reservation ID #${reservation}`,
    `View ${guest}’s profile: https://turo.com/us/en/drivers/9${reservation}`,
  ];
  return inventMail(subject, `${subject}\n\n${block.join('\n')}`, sentAt);
}

export function inventPayoutMail(amount: Cents, sentAt: Instant): Promise<Buffer> {
  return inventMail(
    'Your earnings are on the way!',
    `We’ve sent your earnings payment of $${toDecimal(amount)}.`,
    sentAt,
  );
}
