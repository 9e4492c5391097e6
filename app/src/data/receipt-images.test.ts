import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { receiptPicture } from '../../../dev/invented/receipt-picture';
import { memoryDevice } from '../../../test/memory-device';
import { testServer } from '../../../test/server';
import { folderIn } from './folder';
import { createSend } from './http';
import { openOutbox } from './outbox';
import { openReceiptImages } from './receipt-images';

const server = testServer();
const photo = Buffer.concat([receiptPicture(), randomBytes(1_600_000)]);

async function aPhone() {
  const host = await server.newHost();
  const expense = await host.post('/expenses', { category: 'fuel', amount: '40', startDate: '2027-01-05' });
  const device = memoryDevice(server.now);
  const headers = { Authorization: `Bearer ${host.tokens.access_token}` };
  const send = (request) => createSend(device.network, server.url)({ ...request, headers });
  const outbox = await openOutbox(folderIn(device.storage, 'outbox'));
  const open = () => openReceiptImages(folderIn(device.storage, 'receipts'), outbox, send);
  const id = randomUUID();
  const postReceipt = () => host.post('/receipts', { id, expenseId: expense.id });
  return { device, outbox, open, id, postReceipt, images: await open() };
}

test('an image waits through no signal and a restart, and leaves the phone once the server has it', async () => {
  const { device, images, open, id, postReceipt } = await aPhone();
  await images.add(id, photo, postReceipt);
  device.setOnline(false);
  await images.upload();
  expect(Math.max(...[...device.disk.values()].map(({ length }) => length))).toBe(1_000_000);

  device.setOnline(true);
  const restarted = await open();
  await restarted.upload();
  expect(device.disk.size).toBe(0);
  expect(photo.equals(await restarted.read(id))).toBe(true);
});

test('an image stays while its receipt is in the outbox, and goes once that is discarded', async () => {
  const { device, images, outbox, id } = await aPhone();
  await images.add(id, photo, () => outbox.add({ edit: { action: 'create', kind: 'receipts', id } }));
  await images.upload();
  expect(images.waiting.getState().ids).toEqual([id]);

  await outbox.drop(outbox.store.getState().entries);
  await images.upload();
  expect(device.disk.size).toBe(0);
});

test('an image whose receipt cannot be saved is not kept', async () => {
  const { device, images, id } = await aPhone();
  await expect(images.add(id, photo, () => Promise.reject(new Error('disk full')))).rejects.toThrow('disk full');
  expect(device.disk.size).toBe(0);
});
