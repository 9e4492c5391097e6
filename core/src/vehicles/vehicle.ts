import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

const vehicleStatuses = ['active', 'in_maintenance', 'inactive'] as const;
export const usualOilInterval = { km: 8000, mi: 5000 } as const;

const NOT_A_YEAR = 'Enter a year, such as 2021';

const vehicleKind = defineKind({
  noun: 'car',
  path: '/vehicles',
  fields: {
    name: field.shortText.default(''),
    make: field.shortText.default(''),
    model: field.shortText.default(''),
    year: z.int({ error: NOT_A_YEAR }).min(1900, NOT_A_YEAR).max(2100, NOT_A_YEAR).nullable().default(null),
    plate: field.optionalText,
    vin: field.optionalText,
    status: z.enum(vehicleStatuses).default('active'),
    mileage: field.distance.default(0),
    lastOilChangeMileage: field.optionalDistance,
    oilInterval: field.distance.min(1, 'Enter more than zero').nullable().default(null),
    registrationDue: field.optionalDay,
    platformVehicleRef: field.optionalText,
    tollTag: field.optionalText,
    purchasePrice: field.optionalAmount,
    purchaseDate: field.optionalDay,
    salePrice: field.optionalAmount,
    saleDate: field.optionalDay,
  },
  managed: {
    /** The day of the reading in `mileage`, unless that is the figure the car was added with. */
    mileageOn: field.optionalDay,
    /** When a platform last reported the plate; null while the plate is the host's own word. */
    plateSeenAt: field.optionalInstant,
    /** The registration date that was last met by moving it on. */
    registrationRenewedFrom: field.optionalDay,
  },
  derived: { oilInterval: field.distance, createdAt: field.instant },
});

export const vehicles = {
  ...vehicleKind,
  update: vehicleKind.update.extend({
    previousMileage: field.distance
      .optional()
      .describe('The mileage that the sender last saw. If it has risen since, today, a lower `mileage` is ignored.'),
  }),
};

export type Vehicle = z.output<typeof vehicles.record>;
export type VehicleStatus = Vehicle['status'];

/** `Toyota Corolla 2022`, as platforms write it. */
export function modelName({ make, model, year }: Pick<Vehicle, 'make' | 'model' | 'year'>): string {
  return [make, model, year].filter(Boolean).join(' ');
}
