import type { Reference } from '../records/references';

export const careKinds = {};

export const careReferences: Reference[] = [];
