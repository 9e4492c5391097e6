import { sumOf } from '@fleet/core/collections';
import { type Cents, toDecimal } from '@fleet/core/money/cents';
import { addDays, type Day, type Period } from '@fleet/core/time/days';
import { amountTitles } from '@fleet/server/uploads/trip-export/columns';
import Papa from 'papaparse';
import type { Random } from './random';

export interface InventedCar {
  model: string;
  plate: string;
  listingId: number;
  nightly: Cents;
  /** The longest that it stands idle between trips. */
  idleDays: number;
  mileage: number;
}

const guests =
  'Maya Tomás Jonah Priya Elena Sam Noor Hollis Yara Renée Ansel Imani Greta Magnus Wen Otto Zoë Kofi'.split(' ');
const times = ['08:30 AM', '09:00 AM', '10:00 AM', '11:30 AM', '01:00 PM', '03:00 PM', '05:00 PM', '06:30 PM'];
const PLACE = '42 Sample Mesquite Lane, Phoenix, AZ 85000';

const dollars = (amount: Cents): string =>
  `${amount < 0 ? '- ' : ''}$${toDecimal(Math.abs(amount)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

/** A trip export as Turo writes it, for cars that were rented throughout a period. */
export function inventTripExport(cars: InventedCar[], period: Period, today: Day, random: Random): string {
  const rows = cars.flatMap((car) => {
    const ofCar: object[] = [];
    let odometer = car.mileage;
    for (let start = addDays(period.from, random.between(0, 4)); start < period.to;) {
      const nights = random.oneOf([1, 2, 2, 3, 3, 3, 4, 4, 5, 7, 10]);
      const end = addDays(start, nights);
      const status = random.chance(0.08)
        ? 'Guest cancellation'
        : end < today
          ? 'Completed'
          : start <= today
            ? 'In-progress'
            : 'Booked';
      const driven = status === 'Completed' ? nights * random.between(30, 110) : 0;
      const amounts = inventAmounts(car.nightly * nights, nights, status, random);
      ofCar.push({
        'Reservation ID': car.listingId * 1000 + ofCar.length,
        Guest: `${random.oneOf(guests)} ${random.oneOf([...'ABDKLPRSV'])}.`,
        Vehicle: `Dana's ${car.model.split(' ')[0]} (AZ #${car.plate})`,
        'Vehicle name': car.model,
        'Vehicle id': car.listingId,
        VIN: `1ZZDEMO${String(car.listingId).padStart(10, '0')}`,
        'Trip start': `${start} ${random.oneOf(times)}`,
        'Trip end': `${end} ${random.oneOf(times)}`,
        'Pickup location': PLACE,
        'Return location': PLACE,
        'Trip status': status,
        'Check-in odometer': driven ? odometer : '',
        'Check-out odometer': driven ? odometer + driven : '',
        'Distance traveled': driven || '',
        'Trip days': nights,
        ...Object.fromEntries(amountTitles.map((title) => [title, dollars(amounts[title] ?? 0)])),
        'Total earnings': dollars(sumOf(Object.values(amounts), (amount) => amount)),
      });
      odometer += driven;
      start = addDays(end, random.between(1, car.idleDays));
    }
    return ofCar;
  });
  return `${Papa.unparse(rows, { quotes: true, newline: '\n' })}\n`;
}

function inventAmounts(listPrice: Cents, nights: number, status: string, random: Random): Record<string, Cents> {
  const price = Math.round((listPrice * random.between(85, 120)) / 100);
  if (status === 'Guest cancellation')
    return random.chance(0.1) ? { 'Cancellation fee': Math.round(price / nights) } : {};
  const afterwards = (probability: number): Cents =>
    status === 'Completed' && random.chance(probability) ? random.between(400, 4200) : 0;
  return {
    'Trip price': price,
    [nights >= 7 ? '1-week discount' : '3-day discount']: nights < 3 ? 0 : -Math.round(price / (nights >= 7 ? 10 : 20)),
    Delivery: random.chance(0.15) ? 3600 : 0,
    'Tolls & tickets': afterwards(0.2),
    'Gas reimbursement': afterwards(0.08),
  };
}
