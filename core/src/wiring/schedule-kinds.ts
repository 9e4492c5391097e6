import type { Reference } from '../records/references';

export const scheduleKinds = {};

export const scheduleReferences: Reference[] = [];
