import type { Reference } from '../records/references';

export const mailKinds = {};

export const mailReferences: Reference[] = [];
