import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy, sortBy } from '../collections';
import { RecordMap } from './record-map';

const ids = ['a', 'b', 'c', 'd', 'e'];
const anyId = fc.constantFrom(...ids);
const anyRecord = fc.record({ id: anyId, vehicleId: fc.constantFrom('van', 'coupe', null), amount: fc.nat() });
const toChange = (record) => ({ id: record.id, record });
const anyChange = fc.oneof(anyRecord.map(toChange), fc.record({ id: anyId, record: fc.constant(null) }));
const sortById = (records) => sortBy(records, ({ id }) => id);

/** Versions that branch, as the copy and the view do. Each comes with a plain `Map` that took the same changes. */
const anyVersions = fc
  .array(fc.record({ parentIndex: fc.nat(), changes: fc.array(anyChange, { maxLength: 4 }) }), { minLength: 10 })
  .map((batches) => {
    const versions = [{ records: RecordMap.from([]), expected: new Map() }];
    for (const { parentIndex, changes } of batches) {
      const parent = versions[parentIndex % versions.length];
      const expected = new Map(parent.expected);
      for (const { id, record } of changes) {
        if (record) expected.set(id, record);
        else expected.delete(id);
      }
      versions.push({ records: parent.records.withChanges(changes), expected });
    }
    return versions;
  });

function checkEveryVersion(check) {
  fc.assert(
    fc.property(anyVersions, (versions) => {
      for (const version of versions) check(version);
    }),
  );
}

test('every version finds its own records by id', () => {
  checkEveryVersion(({ records, expected }) => {
    expect(ids.map((id) => records.get(id))).toEqual(ids.map((id) => expected.get(id)));
  });
});

test('every version lists its own records', () => {
  checkEveryVersion(({ records, expected }) => {
    expect(sortById(records.values())).toEqual(sortById(expected.values()));
    expect(records.size).toBe(expected.size);
  });
});

test('the car index of every version equals a regrouping of its records', () => {
  checkEveryVersion(({ records, expected }) => {
    const groups = Array.from(records.byCar, ([vehicleId, group]) => [vehicleId, sortById(group)]);
    expect(new Map(groups)).toEqual(groupBy(sortById(expected.values()), ({ vehicleId }) => vehicleId));
  });
});

const fuel = { id: 'fuel', vehicleId: 'van' };
const wash = { id: 'wash', vehicleId: 'van' };
const tyres = { id: 'tyres', vehicleId: 'coupe' };

test('an updated record keeps its position', () => {
  const updated = { ...fuel, amount: 4000 };
  const records = RecordMap.from([fuel, wash]).withChanges([toChange(updated)]);
  expect(records.values()).toEqual([updated, wash]);
  expect(records.byCar.get('van')).toEqual([updated, wash]);
});

test('moving a record between two cars keeps the array of a third car', () => {
  const before = RecordMap.from([fuel, tyres]);
  const after = before.withChanges([toChange({ ...tyres, vehicleId: 'truck' })]);
  expect(after.byCar.get('van')).toBe(before.byCar.get('van'));
});
