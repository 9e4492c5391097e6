import { expect, test } from 'vitest';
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
