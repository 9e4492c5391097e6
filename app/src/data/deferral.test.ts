import { randomUUID } from 'node:crypto';
import { emptyBooks, put, withChanges } from '@fleet/core/records/books';
import { expect, test } from 'vitest';
import { findIndependentEntries } from './deferral';

test('with 500 deferred entries, the search ends after the first 4 independent ones', () => {
  const copy = withChanges(emptyBooks, [put('accounts', { id: randomUUID(), currency: 'USD', timezone: 'UTC' })]);
  const createEdit = (action, id) => ({ action, kind: 'guests', id, fields: { name: 'Noor' } });
  const failingId = randomUUID();
  const entries = [
    createEdit('create', failingId),
    ...Array.from({ length: 499 }, () => createEdit('update', failingId)),
    ...Array.from({ length: 500 }, () => createEdit('create', randomUUID())),
  ].map((edit, number) => ({ number, edit, madeAt: '2027-01-07T12:00:00.000Z' }));
  const independent = findIndependentEntries(entries, new Set([0]), copy);
  expect([...independent].map(({ number }) => number)).toEqual([500, 501, 502, 503]);
});
