import { z } from 'zod';
import { type Category, replacesImported } from '../expenses/expense';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

export const maintenanceTypeNames = {
  oil_change: 'Oil change',
  tyres: 'Tyres',
  brakes: 'Brakes',
  repair: 'Repair',
  other: 'Other',
} as const;
export type MaintenanceType = keyof typeof maintenanceTypeNames;

export const categoryOfWork = (type: MaintenanceType): Category => (type === 'repair' ? 'repair' : 'maintenance');

export const maintenance = defineKind({
  noun: 'maintenance record',
  path: '/maintenance',
  fields: {
    vehicleId: field.id,
    type: z.enum(Object.keys(maintenanceTypeNames) as MaintenanceType[]),
    date: field.day,
    /** Left out, it is the car's mileage. */
    mileage: field.optionalDistance,
    cost: field.amount.default(0),
    note: field.note,
    /** The host's own reminder that this work finishes. */
    ownReminderId: field.optionalId,
    replacesImported,
  },
  managed: {},
  derived: { mileage: field.distance },
});

export type Maintenance = z.output<typeof maintenance.record>;
