import type { z } from 'zod';
import { amountsIn, refusePartCoins } from '../money/whole-coins';
import { type Change, put } from '../records/books';
import { type DraftOf, type FieldsOf, type Kind, kinds, type RecordOf } from '../records/kinds';
import { references } from '../records/references';
import { fieldRefusal, Refusal, validOrRefused } from '../refusal';
import { deletionOf } from './deletion';
import { checkDependents } from './dependents';
import type { Edit, EditContext, Rule } from './edit';
import { findById, type Lookup } from './lookup';
import { rules } from './rules';

/** Everything that an edit changes, or a `Refusal`. The server stores this, and the phone shows it meanwhile. */
export function* effectsOf<K extends Kind>(edit: Edit & { kind: K }, context: EditContext): Lookup<Change[]> {
  const changes = yield* computeChanges(edit, context);
  checkDependents(changes, edit);
  return changes;
}

function* computeChanges<K extends Kind>(edit: Edit & { kind: K }, context: EditContext): Lookup<Change[]> {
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
  refusePartCoins(amountsIn(edit), context.account.currency);
  yield* checkReferences(kind, stated);
  const draft: unknown = { ...(previous ?? managed.parse({})), ...stated, id: edit.id };
  if (!rule.save) return [put(kind, draft as RecordOf<K>)];
  return yield* resolved(rule.save(draft as DraftOf<K>, { ...context, previous, stated }));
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
