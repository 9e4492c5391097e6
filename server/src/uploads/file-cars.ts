import { fieldRefusal, Refusal } from '@fleet/core/refusal';

const CAR_LIMIT = 1000;

export function refuseTooManyCars(count: number): void {
  if (count > CAR_LIMIT) throw new Refusal('too_large', 'The file names more than 1,000 cars.');
}

export const unknownCar = (): Refusal => fieldRefusal('cars', 'That car no longer exists', 'unknown_reference');
