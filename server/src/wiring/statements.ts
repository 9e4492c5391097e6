import type { Owned } from '../db/tables';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import type { StatementMemoryRow } from '../statements/memory';

export interface StatementsTables {
  statementMemory: Owned<StatementMemoryRow>;
}

export const statementsOpenRoutes = (_services: Services): Routes[] => [];

export const statementsHostRoutes = (_services: Services): Routes[] => [];
