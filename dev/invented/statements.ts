import { toDecimal } from '@fleet/core/money/cents';
import { addDays, type Day, daysBetween, type Period } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import Papa from 'papaparse';
import type { Random } from './random';

const merchants = ['COPPER FUEL', 'SUDSY SAGUARO CAR WASH', 'OCOTILLO AUTO PARTS', 'PALO VERDE GROCER', 'CORNER CAFE'];
const plazas = ['Mesquite Plaza', 'Ridge Parkway', 'Dry Creek Bridge'];

const csvOf = (rows: object[]): string => `${Papa.unparse(rows, { newline: '\n' })}\n`;

export function inventBankStatement(rowCount: number, period: Period, random: Random): string {
  return csvOf(
    Array.from({ length: rowCount }, () => {
      const isDeposit = random.chance(0.1);
      return {
        Date: addDays(period.from, random.between(0, daysBetween(period.from, period.to))),
        Description: isDeposit ? 'TURO PAYOUT' : `${random.oneOf(merchants)} #${random.between(100, 999)}`,
        Amount: toDecimal(random.between(500, 20_000) * (isDeposit ? 1 : -1)),
      };
    }),
  );
}

/** The tolls behind each reimbursement, and some of the last two months that no guest has paid back. */
export function inventTollStatement(trips: Trip[], cars: Vehicle[], today: Day, random: Random): string {
  const plates = new Map(cars.map(({ id, plate }) => [id, plate]));
  const ended = trips.filter(({ cancelledAt, returnLocal }) => !cancelledAt && returnLocal < today);
  return csvOf(
    ended.flatMap(({ vehicleId, pickupLocal, breakdown }, at) => {
      const plate = plates.get(vehicleId ?? '');
      const reimbursed = breakdown.find(({ label }) => label === 'Tolls & tickets')?.amount;
      const isUnclaimed = daysBetween(pickupLocal, today) < 60 && at % 4 === 0;
      const total = reimbursed ?? (isUnclaimed ? random.between(20, 70) * 25 : 0);
      if (!plate || total === 0) return [];
      const outward = Math.floor(total / 50) * 25;
      return [outward, total - outward].map((amount, leg) => ({
        'Tag/Plate #': `AZ ${plate}`,
        'Exit Plaza': random.oneOf(plazas),
        Date: dayOf(pickupLocal),
        Time: `${19 + 2 * leg}:${random.between(10, 59)}`,
        Amount: toDecimal(-amount),
      }));
    }),
  );
}
