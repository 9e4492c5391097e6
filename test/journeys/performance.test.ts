import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('a car’s figures explain themselves, and Finances ranks by them and points out a losing car', async () => {
  const host = await server.newHost();
  const jeep = await host.post('/vehicles', { name: 'Jeep', purchasePrice: '10000', purchaseDate: '2026-09-30' });
  const van = await host.post('/vehicles', { name: 'Van' });
  const rent = ({ id }, from, to, grossAmount) =>
    host.post('/trips', { vehicleId: id, pickupAt: `${from}T17:00Z`, returnAt: `${to}T17:00Z`, grossAmount });
  await rent(jeep, '2026-10-01', '2026-10-19', '1800');
  await rent(jeep, '2027-01-02', '2027-01-06', '200');
  await rent(van, '2027-01-02', '2027-01-03', '90');
  for (const month of [10, 11, 12])
    await host.post('/expenses', {
      vehicleId: van.id,
      category: 'repair',
      amount: '50',
      startDate: `2026-${month}-03`,
    });

  const phone = await openPhone(host);
  await phone.tab('Fleet');
  await phone.tap('Jeep');
  await phone.seesFigure('Booked nights', '4 of 31');
  await phone.seesFigure('Paid back', '20%');
  await phone.seesFigure('Paid back by', 'Feb 2028');
  await phone.tap('Per night');
  await phone.sees('$200.00 of income in January 2027, divided by 4 booked nights.');
  await phone.tap('Close');
  await phone.tap('Cost per mi');
  await phone.sees('Too little data');
  await phone.goHome();

  await phone.tab('Finances');
  const order = () =>
    phone.page
      .getByRole('button', { name: /^(Jeep|Van)/ })
      .evaluateAll((rows) =>
        rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((row) => row.textContent),
      );
  await expect
    .poll(order)
    .toEqual([expect.stringMatching(/^Jeep/), expect.stringMatching(/^Van.*Lost money 3 months running/)]);
  await phone.choose('Rank by net', 'Per night');
  await expect.poll(order).toEqual([expect.stringMatching(/^Van.*\$90.00$/), expect.stringMatching(/^Jeep.*\$50.00$/)]);
  await phone.choose('One month', '6 months');
  await phone.sees(/^Aug\s2026 – Jan\s2027/, 'button');
  await expect.poll(order).toEqual([expect.stringMatching(/^Jeep.*\$90.91$/), expect.stringMatching(/^Van/)]);
});

test('the cost per mile ignores a maintenance mileage that was corrected on the car', async () => {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Jeep' });
  for (const [date, mileage] of [
    ['2026-12-01', 44_000],
    ['2027-01-07', 54_000],
  ])
    await host.post('/maintenance', { vehicleId, type: 'repair', date, mileage, cost: '150' });
  await host.patch(`/vehicles/${vehicleId}`, { mileage: 45_000 });

  const phone = await openPhone(host);
  await phone.tab('Fleet');
  await phone.tap('Jeep');
  await phone.tap('Cost per mi');
  await phone.sees('divided by the 1,000 mi driven then');
});
