import type { Reference } from '../records/references';

export const offlineKinds = {};

export const offlineReferences: Reference[] = [];
