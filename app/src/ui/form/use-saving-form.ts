import { isSame } from '@fleet/core/collections';
import { type FieldsOf, type Kind, kinds, type RecordOf } from '@fleet/core/records/kinds';
import { Refusal, schemaRefusal } from '@fleet/core/refusal';
import { useRef, useState } from 'react';
import { createFormControl, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useEditor } from '../../data/hooks';
import { failureText } from '../toast';

type FormControl<Values extends FieldValues> = ReturnType<typeof createFormControl<Values>>;

/**
 * The form's container, such as `FormScreen`, passes `formControl` to `useForm`. That hook re-renders its caller on
 * mount, so calling it beside the fields would render them twice. Read values with `useWatch` or `useFormValues`.
 */
export interface SavingForm<Values extends FieldValues> extends Omit<FormControl<Values>, 'watch'> {
  /** Resolves to whether it saved. If not, the form says why and keeps what was typed. */
  submit(): Promise<boolean>;
  /** Why the last try failed, for showing beside the button. */
  failure: string | undefined;
}

const CHECK_FIELDS = 'Not saved yet. See the messages under the fields.';

/** A form whose `save` may reject with a `Refusal`, whose messages then go beside their fields. */
export function useSavingForm<Values extends FieldValues>(
  initial: Values,
  save: (values: Values) => Promise<unknown>,
  schema?: z.ZodType,
): SavingForm<Values> {
  const [form] = useState(() => createFormControl<Values>({ defaultValues: initial as DefaultValues<Values> }));
  const [failure, setFailure] = useState<string>();
  const isSaving = useRef(false);

  function show(error: unknown): void {
    const problems = Object.entries((error instanceof Refusal && error.fields) || {});
    for (const [name, message] of problems)
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    // The field may be out of sight, so a single reason is repeated by the button.
    setFailure(problems.length > 1 ? CHECK_FIELDS : problems[0] ? `Not saved: ${problems[0][1]}` : failureText(error));
  }

  /** One field could not even be read. The host should learn of the others' faults in the same go. */
  function showAll(unread: object): void {
    const error = schema?.safeEncode(form.getValues()).error;
    for (const [name, message] of Object.entries((error && schemaRefusal(error).fields) ?? {})) {
      if (!(name in unread)) form.setError(name as FieldPath<Values>, { message });
    }
    setFailure(CHECK_FIELDS);
  }

  async function submit(): Promise<boolean> {
    // A double tap must not save twice.
    if (isSaving.current) return false;
    isSaving.current = true;
    // `clearErrors` re-renders every field, and only a failed submit sets errors.
    if (failure) form.clearErrors();
    setFailure(undefined);
    let saved = false;
    const trySaving = async (values: Values): Promise<void> => {
      await save(values);
      saved = true;
    };
    await form.handleSubmit(trySaving, showAll)().catch(show);
    isSaving.current = false;
    return saved;
  }

  return { ...form, submit, failure };
}

export interface RecordFormOptions<K extends Kind> {
  /** The record to edit. Without one, the form creates a record. */
  record: RecordOf<K> | undefined;
  /** A new record's starting values, on top of the schema's defaults. With an `id`, it replaces a record that the server refused. */
  defaults?: Partial<FieldsOf<K>> & { id?: string };
  /** Fields that only make sense as a set: if one changes, all are sent. */
  together?: (keyof FieldsOf<K>)[];
  onSaved?(id: string, values: FieldsOf<K>): unknown;
}

/** The form for a kind of record. Core's schema and rule check it, and an edit sends only what changed. */
export function useRecordForm<K extends Kind>(
  kind: K,
  { record, defaults, together = [], onSaved }: RecordFormOptions<K>,
): SavingForm<FieldsOf<K>> {
  const editor = useEditor();
  // What the form opened with. Another phone's changes since then are not this edit's to undo.
  const [initial] = useState(() => startingValues(kind, record ?? defaults));
  const stored = useRef({ id: record?.id, values: initial });

  async function save(values: FieldsOf<K>): Promise<void> {
    const changed = changedValues(stored.current.values, values, together);
    const id = stored.current.id ?? (await editor.create(kind, values, defaults?.id));
    if (stored.current.id && Object.keys(changed).length > 0) await editor.update(kind, id, changed);
    // If what follows fails, saving again must not create the record twice.
    stored.current = { id, values };
    await onSaved?.(id, values);
  }

  return useSavingForm(initial, save, kinds[kind].update);
}

export function changedValues<Values extends object>(
  before: Values,
  after: Values,
  together: (keyof Values)[] = [],
): Partial<Values> {
  const changed = (Object.keys(after) as (keyof Values)[]).filter((name) => !isSame(after[name], before[name]));
  const sent = together.some((name) => changed.includes(name)) ? [...changed, ...together] : changed;
  return Object.fromEntries(sent.map((name) => [name, after[name]])) as Partial<Values>;
}

export function startingValues<K extends Kind>(kind: K, given: object = {}): FieldsOf<K> {
  const values = Object.entries(kinds[kind].create.shape).map(([name, schema]) => [
    name,
    Reflect.get(given, name) ?? schema.safeParse(undefined).data ?? null,
  ]);
  return Object.fromEntries(values);
}
