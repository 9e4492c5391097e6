import { expect, test } from 'vitest';
import { someBooks } from '../books';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('a long list draws few rows at a time, and scrolls to its very last', async () => {
  const host = await server.newHost();
  for (let number = 101; number <= 220; number++) await host.post('/guests', { name: `Guest ${number}` });

  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Guests');
  await phone.find('Guest 101').hover();
  async function scrollOn() {
    await phone.page.mouse.wheel(0, 3000);
    return phone.find('Guest 220').count();
  }
  await expect.poll(scrollOn, { timeout: 20_000 }).toBe(1);
  expect(await phone.page.getByRole('button', { name: /^Guest \d/ }).count()).toBeLessThan(50);
});

test('a long list stays consistent when keystrokes interrupt its deferred search', async () => {
  const fleet = someBooks();
  for (let index = 10; index < 70; index++) fleet.create('guests', { name: `${index < 24 ? 'Zed' : 'Ann'} ${index}` });
  const phone = await openPhone(await server.hostWithBooks(fleet.books));
  await phone.tab('More');
  await phone.tap('Guests');
  await phone.tap('Search guests', 'searchbox');

  // Throttling makes a render long enough for the next keystroke to interrupt it.
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (const delay of [10, 20, 40, 80]) {
    await phone.page.keyboard.press('z', { delay });
    await phone.page.keyboard.press('Backspace', { delay });
    await phone.page.keyboard.press('z');
    await phone.sees('Zed 23', 'button');
    await phone.page.keyboard.press('Backspace', { delay });
    await phone.page.keyboard.press('z', { delay });
    await phone.page.keyboard.press('Backspace');
    await phone.sees('Ann 40', 'button');
  }
  await phone.page.keyboard.press('z');

  await expect.poll(() => phone.page.getByRole('button', { name: /^(Zed|Ann) / }).count()).toBe(14);
});

/** Vans A to J are out. Each earns more than the one before, left later and is back sooner. The Corolla is parked. */
async function openLargeFleet() {
  const fleet = someBooks();
  for (const [at, letter] of [...'ABCDEFGHIJ'].entries()) {
    const { id: vehicleId } = fleet.create('vehicles', { name: `Box van ${letter}` });
    fleet.addTrip(`2027-01-05 1${at}:00`, `2027-01-${19 - at} 10:00`, `${at + 1}00`, { vehicleId });
  }
  fleet.update('vehicles', fleet.car, { registrationDue: '2027-01-27' });
  fleet.addTrip('2027-02-01 10:00', '2027-02-03 10:00', '100', { cancelledAt: fleet.now });
  fleet.addTrip('2027-02-05 10:00', '2027-02-08 10:00');
  fleet.create('expenses', { category: 'other', amount: '35', startDate: '2027-01-02', note: 'Key cabinet' });
  return openPhone(await server.hostWithBooks(fleet.books));
}

const textsOf = ({ page }, role, name) => page.getByRole(role, { name }).allTextContents();

test('Fleet counts its cars, says which are out, and narrows to those with something due', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Fleet');
  await phone.sees('11 cars · 10 on the road');
  await phone.sees(/^Box van A On the road until Jan\s19/, 'button');
  await phone.tap('Due', 'checkbox');
  await phone.sees('1 of 11 cars');
  await phone.sees(/^Corolla.*Registration due/, 'button');
});

test('a large fleet’s ranking can start with the worst, and a car that is searched for keeps its rank', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Finances');
  await phone.sees('1. Box van J', 'button');
  await phone.tap('Worst first', 'checkbox');
  await expect.poll(async () => (await textsOf(phone, 'button', /^\d+\. /))[0]).toMatch(/^11\. Corolla/);
  await phone.type('Search cars', 'van i');
  await expect.poll(() => textsOf(phone, 'button', /^\d+\. /)).toEqual([expect.stringMatching(/^2\. Box van I/)]);
});

test('reversing the ranking also updates the rows outside the initial viewport', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Finances');
  await phone.sees('11. Corolla', 'button');
  await phone.tap('Worst first', 'checkbox');

  // Recycled rows are positioned absolutely, so their DOM order is arbitrary.
  const getRanksFromTop = () =>
    phone.page
      .getByRole('button', { name: /^\d+\. / })
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => Number.parseInt(row.textContent, 10)),
      );
  await expect.poll(getRanksFromTop).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test('the records behind a total are counted, and a search reaches a Fleet-wide expense', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Finances');
  await phone.tap('Fleet net');
  await phone.sees('Income (10)', 'heading');
  await phone.type('Search records', 'fleet-wide cabinet');
  await phone.seesNo('Income', 'heading');
  await phone.tap(/Key cabinet/);
  await phone.sees('Edit expense', 'heading');
});

test('many trips under way leave Next in sight, and all of them open soonest back first', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Trips');
  await expect.poll(() => textsOf(phone, 'heading', /\d/)).toEqual(['Now (10)', 'Next (1)', 'Cancelled (1)']);
  expect(await textsOf(phone, 'button', /^Private trip Box van/)).toHaveLength(4);
  await phone.tap('See all 10 on the road');
  await phone.sees(/^Private trip Box van B/, 'button');
  expect((await textsOf(phone, 'button', /^Private trip/))[0]).toContain('Box van J');
});

test('the trip form offers the free cars first', async () => {
  const phone = await openLargeFleet();
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.tap('Car:');
  await expect.poll(async () => (await textsOf(phone, 'radio'))[0]).toBe('CorollaFree');
});
