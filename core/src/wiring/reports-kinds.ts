import type { Reference } from '../records/references';

export const reportsKinds = {};

export const reportsReferences: Reference[] = [];
