import type { Edit } from '../edits/edit';
import type { Books } from '../records/books';

/** If `edit` updates a car's mileage, adds the mileage in `books` as `previousMileage`. */
export function addPreviousMileage(edit: Edit, books: Books): Edit {
  const updatesMileage = edit.kind === 'vehicles' && edit.action === 'update' && edit.fields?.mileage !== undefined;
  const car = updatesMileage && books.vehicles.get(edit.id);
  return car ? { ...edit, fields: { ...edit.fields, previousMileage: car.mileage } } : edit;
}
