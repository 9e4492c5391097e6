import { groupBy, sortBy, sumOf } from '@fleet/core/collections';
import { toDecimal } from '@fleet/core/money/cents';
import { addDays, type Day, weekdayOf } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import Papa from 'papaparse';

const fields = ['Type', 'Reservation URL', 'Vehicle', 'Vehicle ID', 'Date', 'Earnings', 'Payment', 'Failed payment'];

/** Turo's ledger for the trips that were paid out by a day, with a payout each Sunday. */
export function inventLedger(trips: Trip[], vehicles: Vehicle[], until: Day): string {
  const payoutDay = ({ returnLocal }: Trip): Day => addDays(returnLocal, 7 - weekdayOf(returnLocal));
  const paid = trips.filter((trip) => trip.source === 'platform' && trip.grossAmount > 0 && payoutDay(trip) <= until);
  const vehiclesById = new Map<string | null, Vehicle>(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const earnings = paid.map(({ vehicleId, guestName, externalRef, returnLocal, grossAmount }) => ({
    Type: `${guestName}’s trip`,
    'Reservation URL': `https://turo.com//reservation/${externalRef}`,
    Vehicle: vehiclesById.get(vehicleId)?.name,
    'Vehicle ID': vehiclesById.get(vehicleId)?.platformVehicleRef,
    Date: dayOf(returnLocal),
    Earnings: `US$${toDecimal(grossAmount)}`,
  }));
  const payouts = [...groupBy(paid, payoutDay)].map(([day, ofWeek]) => ({
    Type: 'Payment(········0042)',
    'Reservation URL': 'N/A',
    Date: day,
    Payment: `US$${toDecimal(sumOf(ofWeek, ({ grossAmount }) => grossAmount))}`,
  }));
  return `${Papa.unparse({ fields, data: sortBy([...earnings, ...payouts], (row) => row.Date, 'descending') })}\r\n`;
}
