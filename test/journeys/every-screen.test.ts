import { writeAccount } from '@fleet/server/records/write';
import { test } from 'vitest';
import { fillDemoFleet } from '../../dev/demo/fleet';
import { toursByFeature } from '../../dev/tour/tour';
import { inspectEach } from './inspect';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test.each(await toursByFeature())(
  'the screens for %s have no serious accessibility fault',
  async (_, stops) => {
    const host = await server.newHost();
    await writeAccount(server.services, host.id, fillDemoFleet);
    await inspectEach(await openPhone(host), stops);
  },
  240_000,
);
