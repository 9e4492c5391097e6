import type { Reference } from '../records/references';

export const supportKinds = {};

export const supportReferences: Reference[] = [];
