import type { Reference } from '../records/references';

export const costsKinds = {};

export const costsReferences: Reference[] = [];
