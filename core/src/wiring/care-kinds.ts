import { maintenance } from '../maintenance/maintenance';
import type { Reference } from '../records/references';
import { ownReminders } from '../reminders/own-reminder';
import { readings } from '../vehicles/reading';

export const careKinds = { readings, ownReminders, maintenance };

export const careReferences: Reference[] = [
  { from: 'readings', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'ownReminders', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'maintenance', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'maintenance', field: 'ownReminderId', to: 'ownReminders', onDelete: 'clear' },
  { from: 'expenses', field: 'maintenanceId', to: 'maintenance', onDelete: 'delete' },
];
