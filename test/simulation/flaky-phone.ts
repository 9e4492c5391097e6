import { cached } from '@fleet/core/collections';
import { MADE_AT_HEADER } from '@fleet/core/edits/edit';
import { VERSION_HEADER } from '@fleet/core/records/changes-page';
import { openAccountData } from '../../app/src/data/account-data';
import { createClient } from '../../app/src/data/client';
import { NoAnswer } from '../../app/src/data/http';
import { memoryDevice } from '../memory-device';

const networkFaults = [
  'dropped request',
  'lost reply',
  '5xx before the write',
  '5xx after the write',
  'timeout before the write',
  'timeout after the write',
  '401',
];
const diskFaults = ['killed before a write', 'killed after a write', 'full disk'];

/**
 * The app's real data layer, on a network and a disk that fail as `random` says. `sabotage` may break the device
 * further, in ways that no app could survive.
 */
export function flakyPhone({ server, host, random, now, journal, sabotage = (device) => device }) {
  const hardware = memoryDevice(now);
  const phone = { hardware, isFlaky: false, isAlive: false, data: undefined, sessions: undefined, restart };

  function faultOf(faults, probability) {
    return phone.isFlaky && random.chance(probability) ? journal.count(random.oneOf(faults)) : undefined;
  }

  /** Decided once for each edit, which `madeAt` identifies. */
  const alwaysFails = cached((madeAt) => madeAt !== undefined && random.chance(0.1));

  async function request(url, init) {
    if (phone.isFlaky && alwaysFails(init.headers[MADE_AT_HEADER])) {
      journal.count('persistent 5xx');
      return new Response('', { status: 500 });
    }
    const fault = faultOf(networkFaults, 0.25);
    if (fault === 'dropped request') throw new TypeError(fault);
    if (fault === '5xx before the write') return new Response('', { status: 503 });
    if (fault === 'timeout before the write') throw new NoAnswer('timeout');
    const headers = fault === '401' ? { ...init.headers, Authorization: 'Bearer expired' } : init.headers;
    // No real timeout, or a busy machine would add faults that the seed does not repeat.
    const response = await hardware.network.fetch(url, { ...init, headers, signal: undefined });
    const body = await response.text();
    journal.answered(headers[MADE_AT_HEADER], response.status, response.headers.get(VERSION_HEADER), init.body);
    if (fault === 'lost reply') throw new TypeError(fault);
    if (fault === 'timeout after the write') throw new NoAnswer('timeout');
    return fault === '5xx after the write' ? new Response('', { status: 502 }) : new Response(body || null, response);
  }

  /** The device as one run of the app has it. Once that run is killed, nothing that it still tries has any effect. */
  function deviceForOneRun() {
    let isKilled = false;
    function kill() {
      isKilled = true;
      phone.isAlive = false;
    }
    const unlessKilled = async (work) => (isKilled ? Promise.reject(new Error('killed')) : work());
    const write = (work) =>
      unlessKilled(async () => {
        const fault = faultOf(diskFaults, 0.08);
        if (!fault || fault === 'killed after a write') await work();
        if (fault?.startsWith('killed')) kill();
        if (fault) throw new Error(fault);
      });
    const { storage, keychain, network } = hardware;
    return sabotage({
      ...hardware,
      storage: {
        ...storage,
        setItem: (key, value) => write(() => storage.setItem(key, value)),
        async removeMany(keys) {
          for (const key of keys) await write(() => storage.removeMany([key]));
        },
      },
      keychain: { ...keychain, write: (secret) => write(() => keychain.write(secret)) },
      network: { ...network, fetch: (url, init) => unlessKilled(() => request(url, init)) },
    });
  }

  async function restart() {
    phone.data?.close();
    phone.isAlive = true;
    const client = createClient(deviceForOneRun(), server.url);
    phone.sessions = client.sessions;
    await client.sessions.resume();
    // A sign-in that fails is tried again at the next restart.
    if (!client.sessions.store.getState().session) await client.sessions.signIn(host).catch(() => {});
    phone.data = await openAccountData(client, host.id);
  }

  return phone;
}

/** Resolves once the exchanges that the phone started by itself have ended. */
export async function untilIdle({ data }) {
  do
    await Promise.allSettled(
      data.queries
        .getQueryCache()
        .getAll()
        .map(({ promise }) => promise),
    );
  while (await new Promise((resolve) => setImmediate(() => resolve(data.queries.isFetching()))));
}
