import { sortBy } from '@fleet/core/collections';

/** Few cars and few days, so that the two phones' edits often collide. */
export function randomEdits(random) {
  let serial = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;
  const text = () => `Text ${++serial}`;
  const amount = () => `${++serial}.00`;

  function slot() {
    const day = random.between(10, 15);
    return { pickupAt: `2027-02-${day}T17:00:00.000Z`, returnAt: `2027-02-${day + 2}T17:00:00.000Z` };
  }

  return (books) => {
    const any = (kind) =>
      random.oneOf(sortBy(books[kind].values(), (each) => each.externalRef ?? each.name ?? each.id));
    const create = (kind, fields) => ({ action: 'create', kind, id: newId(), fields });
    const update = (kind, { id }, fields) => ({ action: 'update', kind, id, fields });
    const remove = (kind, { id }) => ({ action: 'delete', kind, id });
    const [car, trip, expense] = ['vehicles', 'trips', 'expenses'].map(any);
    const edits = [
      create('vehicles', { name: text() }),
      car && [
        create('trips', { vehicleId: car.id, ...slot(), grossAmount: amount() }),
        create('trips', { vehicleId: car.id, ...slot(), grossAmount: amount(), notes: text() }),
        create('expenses', { vehicleId: car.id, category: 'fuel', amount: amount(), startDate: '2027-01-07' }),
        update('vehicles', car, random.oneOf([{ name: text() }, { tollTag: text() }])),
        random.chance(0.5) && remove('vehicles', car),
      ],
      trip && [
        update('trips', trip, { notes: text() }),
        update('trips', trip, slot()),
        update('trips', trip, { ...slot(), notes: text() }),
        create('adjustments', { tripId: trip.id, date: '2027-02-03', amount: amount() }),
        random.chance(0.5) && remove('trips', trip),
      ],
      expense && [
        update('expenses', expense, random.oneOf([{ note: text() }, { amount: amount() }])),
        remove('expenses', expense),
      ],
    ];
    return random.oneOf(edits.flat().filter(Boolean));
  };
}

/** A trip export in which two reservations have new days and amounts. */
export function randomExport(random) {
  const rows = [1, 2].map((reservation) => {
    const day = random.between(10, 20);
    const times = [day, day + 1].map((each) => `2027-02-${each} 10:00 AM`);
    return [
      `8000000${reservation}`,
      'Noor A.',
      'Toyota Corolla 2022',
      ...times,
      'Booked',
      `$${random.between(50, 99)}.00`,
    ];
  });
  return ['Reservation ID,Guest,Vehicle name,Trip start,Trip end,Trip status,Total earnings', ...rows].join('\n');
}
