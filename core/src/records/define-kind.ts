import { z } from 'zod';
import { id } from './fields';

type Shape = Record<string, z.ZodType>;
type Overridden<Base, Over> = Omit<Base, keyof Over> & Over;
type Optional<Fields extends Shape> = { [Name in keyof Fields]: z.ZodOptional<Fields[Name]> };

interface Declaration<Fields, Managed, Derived> {
  /** What a host calls one of them. */
  noun: string;
  /** Where the API serves them. */
  path: string;
  /** What a host may write. Those with a default may be left out. */
  fields: Fields;
  /** What only rules and imports write. Each has a default. */
  managed: Managed;
  /** What the kind's rule works out on every save. */
  derived: Derived;
}

export interface KindSchemas<Fields extends Shape, Managed extends Shape, Derived extends Shape> {
  noun: string;
  path: string;
  record: z.ZodObject<Overridden<{ id: typeof id } & Fields & Managed, Derived>>;
  managed: z.ZodObject<Managed>;
  create: z.ZodObject<Fields>;
  update: z.ZodObject<Optional<Fields>>;
}

/** Builds the schemas that the forms, the API, the database and the local copy share. */
export function defineKind<Fields extends Shape, Managed extends Shape, Derived extends Shape>({
  fields,
  managed,
  derived,
  ...names
}: Declaration<Fields, Managed, Derived>): KindSchemas<Fields, Managed, Derived> {
  // An update names only what it changes, so no default may fill in the rest.
  const optional = Object.entries(fields).map(([field, schema]) => [
    field,
    z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
  ]);
  return {
    ...names,
    record: z.object({ id, ...fields, ...managed, ...derived }),
    managed: z.object(managed),
    create: z.object(fields),
    update: z.object(Object.fromEntries(optional)),
  } as KindSchemas<Fields, Managed, Derived>;
}
