/** Chromium can let a request through while an offline page reloads, so the API is barred as well. */
export async function setOffline({ page }, isOffline) {
  await (isOffline ? page.route('**/api/**', (route) => route.abort()) : page.unroute('**/api/**'));
  await page.context().setOffline(isOffline);
}

export async function fillExpense(phone, amount) {
  await phone.tap(/^Add$/);
  await phone.tap('Expense');
  await phone.type('Amount', amount);
}

export async function openOfflinePhone({ server, openPhone }) {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'White Corolla' });
  const phone = await openPhone(host);
  await setOffline(phone, true);
  return { host, car, phone };
}
