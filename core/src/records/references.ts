import { careReferences } from '../wiring/care-kinds';
import { costsReferences } from '../wiring/costs-kinds';
import { mailReferences } from '../wiring/mail-kinds';
import { offlineReferences } from '../wiring/offline-kinds';
import { reportsReferences } from '../wiring/reports-kinds';
import { scheduleReferences } from '../wiring/schedule-kinds';
import { statementsReferences } from '../wiring/statements-kinds';
import { supportReferences } from '../wiring/support-kinds';
import type { Kind, RecordOf } from './kinds';

export type Reference = {
  [K in Kind]: { from: K; field: keyof RecordOf<K> & string; to: Kind; onDelete: 'delete' | 'clear' };
}[Kind];

/** Which records point at which, and what becomes of them when their target is deleted. */
export const references: Reference[] = [
  { from: 'trips', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'trips', field: 'guestId', to: 'guests', onDelete: 'clear' },
  { from: 'adjustments', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'adjustments', field: 'tripId', to: 'trips', onDelete: 'delete' },
  { from: 'expenses', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'blocks', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'tasks', field: 'vehicleId', to: 'vehicles', onDelete: 'clear' },
  ...scheduleReferences,
  ...careReferences,
  ...mailReferences,
  ...offlineReferences,
  ...reportsReferences,
  ...supportReferences,
  ...costsReferences,
  ...statementsReferences,
];
