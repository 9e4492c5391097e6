import assert from 'node:assert/strict';
import { references } from '@fleet/core/records/references';

/**
 * What the hosts were told and what the server did, seen from outside the data layer. An edit is known by the
 * time at which it was made, as the simulation's clock never gives the same one twice.
 */
export function newJournal(tally) {
  const saved = [];
  const writes = [];
  const refusals = new Map();
  const discarded = new Set();

  /** Whether the host later deleted the record, or set each of the edit's fields again. */
  function isSuperseded({ phone, madeAt, edit }, attempts) {
    const later = attempts.filter((each) => each.phone === phone && each.madeAt > madeAt && each.edit.id === edit.id);
    if (later.some((each) => each.edit.action === 'delete')) return true;
    const setAgain = later.flatMap((each) => Object.keys(each.edit.fields));
    return edit.action === 'update' && Object.keys(edit.fields).every((name) => setAgain.includes(name));
  }

  const journal = {
    /** Also those that were never shown as saved, which may or may not take effect. */
    attempts: [],
    saved,
    discarded,
    count(event) {
      tally[event] = (tally[event] ?? 0) + 1;
      return event;
    },
    answered(madeAt, status, version, body) {
      if (!madeAt || status === 401) return;
      if (status >= 400) refusals.set(madeAt, status);
      else if (!writes.some((write) => write.version === version)) writes.push({ madeAt, version, body });
    },

    /** Invariant 5. `waiting` holds the times of the entries on the phones' disks. */
    checkNothingIsLost(waiting) {
      const applied = writes.map(({ madeAt }) => madeAt);
      assert.equal(new Set(applied).size, applied.length, 'An edit took effect twice');
      for (const each of saved) {
        const { madeAt, edit, phone } = each;
        const followsRefusal = journal.attempts.some(
          (other) => other.phone === phone && other.madeAt <= madeAt && refusals.has(other.madeAt),
        );
        const isAccountedFor =
          applied.includes(madeAt) ||
          waiting.includes(madeAt) ||
          discarded.has(madeAt) ||
          (edit.action === 'delete' && refusals.get(madeAt) === 404) ||
          (followsRefusal && isSuperseded(each, journal.attempts));
        assert.ok(isAccountedFor, `A saved edit was lost: ${JSON.stringify(edit)}`);
      }
    },

    /** The edits of one field by `phone` are applied in the order made, unless the host retried a refused one. */
    checkOrder(phone) {
      const applied = writes.toSorted((a, b) => a.version - b.version).filter(({ madeAt }) => !refusals.has(madeAt));
      const lastMadeAt = new Map();
      for (const { madeAt, body } of applied) {
        const attempt = journal.attempts.find((each) => each.madeAt === madeAt);
        if (attempt.phone !== phone) continue;
        for (const field of Object.keys(JSON.parse(body ?? '{}'))) {
          const key = `${attempt.edit.id} ${field}`;
          assert.ok(madeAt > (lastMadeAt.get(key) ?? ''), `Edits of ${field} were applied out of order`);
          lastMadeAt.set(key, madeAt);
        }
      }
    },

    /** The server holds each field as last written, and lacks a record only if that or its owner was deleted. */
    checkEffects(onServer) {
      const expected = new Map();
      for (const { madeAt, body } of writes.toSorted((a, b) => a.version - b.version)) {
        const { kind, id, action } = journal.attempts.find((each) => each.madeAt === madeAt).edit;
        expected.set(id, { kind, fields: action !== 'delete' && { ...expected.get(id)?.fields, ...JSON.parse(body) } });
      }
      const deletedKinds = [...expected.values()].filter(({ fields }) => !fields).map(({ kind }) => kind);
      for (const [id, { kind, fields }] of expected) {
        const record = onServer[kind].find((each) => each.id === id);
        const mayHaveGone = references.some(({ from, to }) => from === kind && deletedKinds.includes(to));
        if (!fields) assert.equal(record, undefined, 'A deleted record is back');
        else if (record || !mayHaveGone) assert.deepEqual(record, { ...record, ...fields });
      }
    },
  };
  return journal;
}
