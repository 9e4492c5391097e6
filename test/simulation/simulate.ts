import assert from 'node:assert/strict';
import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import { kindNames } from '@fleet/core/records/kinds';
import { Refusal } from '@fleet/core/refusal';
import { inAccount, readAccount } from '@fleet/server/db/scope';
import { findEncoded } from '@fleet/server/records/store';
import { discard } from '../../app/src/data/parking';
import { StorageFailure } from '../../app/src/data/sync-status';
import { seededRandom } from '../../dev/invented/random';
import { toPlainMaps } from '../books';
import { flakyPhone, untilIdle } from './flaky-phone';
import { newJournal } from './journal';
import { randomEdits, randomExport } from './random-edits';

const STEPS = 24;

const entriesOf = (phone) => phone.data.outbox.store.getState().entries;
const isRunning = (phone) => phone.isAlive && phone.sessions.store.getState().session;
const storedEntries = ({ hardware }) =>
  [...hardware.disk].filter(([key]) => key.includes('/outbox/')).map(([, text]) => JSON.parse(text));

/** Two phones work on one new account while things go wrong. Rejects if an invariant breaks. */
export async function simulate(server, seed, { tally = {}, sabotage } = {}) {
  // Neighbouring seeds would otherwise start alike.
  const random = seededRandom(seed * 1_000_003);
  const host = await server.newHost();
  const journal = newJournal(tally);
  const nextEdit = randomEdits(random);
  let time = Date.parse(server.now());
  const now = () => new Date(time).toISOString();
  const phones = [1, 2].map(() =>
    flakyPhone({ server, host, now, journal, sabotage, random: seededRandom(random.between(1, 1e9)) }),
  );

  async function edit(phone) {
    time += 1;
    const attempt = { phone, madeAt: now(), edit: nextEdit(phone.data.view.getState().books) };
    journal.attempts.push(attempt);
    try {
      await phone.data.save(attempt.edit);
      journal.saved.push(attempt);
      journal.count('saved edit');
    } catch (error) {
      if (error instanceof Refusal) journal.attempts.pop();
      else if (!(error instanceof StorageFailure) && isRunning(phone)) throw error;
    }
  }

  async function settleRefused(phone) {
    const entry = entriesOf(phone).find(({ refusal }) => refusal);
    if (!entry) return;
    if (phone.isFlaky && random.chance(0.5)) return phone.data.outbox.amend(entry, { refusal: undefined });
    journal.count('refused edit');
    const { action, id } = entry.edit;
    for (const each of entriesOf(phone))
      if (each === entry || (action === 'create' && each.edit.id === id)) journal.discarded.add(each.madeAt);
    await discard(phone.data.outbox, entry);
  }

  async function importTrips() {
    journal.count('import');
    await host.upload('export.csv', randomExport(random));
  }

  async function endSession(phone) {
    journal.count('ended session');
    const { sid } = JSON.parse(Buffer.from(isRunning(phone).accessToken.split('.')[1], 'base64url'));
    await inAccount(server.services.database, host.id, ({ tx }) =>
      tx.deleteFrom('sessions').where('id', '=', sid).execute(),
    );
  }

  async function editBoth() {
    for (const phone of phones.filter(isRunning)) await edit(phone);
  }

  const weighted = (weight, step) => Array(weight).fill(step);
  const steps = [
    weighted(20, edit),
    weighted(5, editBoth),
    weighted(10, (phone) => phone.hardware.setOnline(random.chance(0.35))),
    weighted(2, (phone) => phone.data.sync()),
    weighted(2, (phone) => settleRefused(phone).catch(() => {})),
    weighted(2, importTrips),
    weighted(1, (phone) => phone.restart()),
    weighted(1, endSession),
  ].flat();

  async function take(step) {
    await step;
    await Promise.all(phones.map(untilIdle));
    journal.checkNothingIsLost(phones.flatMap(storedEntries).map(({ madeAt }) => madeAt));
  }

  async function sendEverything(phone) {
    phone.isFlaky = false;
    phone.data.close();
    phone.hardware.setOnline(true);
    do await take(phone.restart());
    while (!isRunning(phone));
    while (entriesOf(phone).some(({ refusal }) => refusal)) await take(settleRefused(phone).then(phone.data.sync));
    assert.deepEqual(storedEntries(phone), [], 'The outbox is jammed');
  }

  try {
    await host.post('/vehicles', { name: 'Corolla', make: 'Toyota', model: 'Corolla', year: 2022 });
    await take(Promise.all(phones.map((phone) => phone.restart())));
    for (const phone of phones) phone.isFlaky = true;
    for (let count = 0; count < STEPS; count++) {
      const phone = random.oneOf(phones);
      if (!isRunning(phone)) await take(phone.restart());
      await take(isRunning(phone) ? random.oneOf(steps)(phone) : phone.hardware.setOnline(true));
    }
    for (const phone of phones) await sendEverything(phone);

    const records = await recordsOnServer(server, host);
    journal.checkEffects(records);
    for (const phone of phones) journal.checkOrder(phone);
    for (const phone of phones) await checkCopy(phone, withChanges(emptyBooks, changesOf({ deleted: [], records })));
  } finally {
    for (const { data } of phones) data?.close();
  }
}

function recordsOnServer({ services }, host) {
  return readAccount(services.database, host.id, async (scope) => {
    const records = {};
    for (const kind of kindNames) records[kind] = await findEncoded(scope, kind, {});
    return records;
  });
}

/** Invariant 6, in memory and then as read back from the disk. */
async function checkCopy(phone, onServer) {
  await phone.data.sync();
  const getCopy = () => toPlainMaps(phone.data.view.getState().books);
  assert.deepEqual(getCopy(), toPlainMaps(onServer), 'A phone’s copy differs from the server’s');
  phone.hardware.setOnline(false);
  await phone.restart();
  assert.deepEqual(getCopy(), toPlainMaps(onServer), 'A phone’s stored copy differs from the server’s');
}
