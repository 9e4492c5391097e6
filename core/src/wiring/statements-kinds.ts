import type { Reference } from '../records/references';

export const statementsKinds = {};

export const statementsReferences: Reference[] = [];
