import type { z } from 'zod';
import { type Change, put, remove } from '../records/books';
import { type DraftOf, type FieldsOf, type Kind, kinds, type RecordOf } from '../records/kinds';
import { references } from '../records/references';
import { fieldRefusal, Refusal, validOrRefused } from '../refusal';
import type { Edit, EditContext, Rule } from './edit';
import { find, findById, type Lookup } from './lookup';
import { rules } from './rules';

/** Everything that an edit changes, or a `Refusal`. The server stores this, and the phone shows it meanwhile. */
export function* effectsOf<K extends Kind>(edit: Edit & { kind: K }, context: EditContext): Lookup<Change[]> {
  const kind: K = edit.kind;
  const { noun, managed } = kinds[kind];
  const rule: Rule<K> = rules[kind] ?? {};
  const previous = yield* findById(kind, edit.id);
  if (edit.action === 'create' && previous) throw new Refusal('already_exists', `This ${noun} already exists`);
  if (edit.action !== 'create' && !previous) throw new Refusal('not_found', `This ${noun} no longer exists`);

  if (edit.action === 'delete') {
    const others = yield* resolved(previous && rule.delete?.(previous, context));
    return [...others, ...(yield* deletionOf(kind, [edit.id]))];
  }

  const schema: z.ZodType = kinds[kind][edit.action];
  const stated = validOrRefused(schema.safeParse(edit.fields)) as Partial<FieldsOf<K>>;
  yield* checkReferences(kind, stated);
  const draft: unknown = { ...(previous ?? managed.parse({})), ...stated, id: edit.id };
  if (!rule.save) return [put(kind, draft as RecordOf<K>)];
  return yield* resolved(rule.save(draft as DraftOf<K>, { ...context, previous, stated }));
}

/** Deletes records, and deletes or unlinks those that refer to them. */
export function* deletionOf(kind: Kind, ids: string[]): Lookup<Change[]> {
  if (ids.length === 0) return [];
  let changes = ids.map((id) => remove(kind, id));
  for (const { from, field, onDelete } of references.filter(({ to }) => to === kind)) {
    const referring = yield* find(from, { [field]: { oneOf: ids } });
    changes = changes.concat(
      onDelete === 'delete'
        ? yield* deletionOf(
            from,
            referring.map(({ id }) => id),
          )
        : referring.map((record) => put(from, { ...record, [field]: null })),
    );
  }
  // A record can be reached twice. It changes once, and being deleted outranks being unlinked.
  const byRecord = new Map<string, Change>();
  for (const change of changes) {
    const key = `${change.kind} ${change.id}`;
    if (byRecord.get(key)?.record !== null) byRecord.set(key, change);
  }
  return [...byRecord.values()];
}

function* checkReferences(kind: Kind, stated: object): Lookup<void> {
  for (const { field, to } of references.filter(({ from }) => from === kind)) {
    const target: unknown = Reflect.get(stated, field);
    if (typeof target === 'string' && !(yield* findById(to, target))) {
      throw fieldRefusal(field, `That ${kinds[to].noun} no longer exists`, 'unknown_reference');
    }
  }
}

function* resolved(result: Change[] | Lookup<Change[]> = []): Lookup<Change[]> {
  return Array.isArray(result) ? result : yield* result;
}
