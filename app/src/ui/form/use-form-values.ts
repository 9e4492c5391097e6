import { type Control, type FieldValues, useWatch } from 'react-hook-form';

/** Subscribes to all field values. `useWatch` types them as optional, but our forms give every field a default. */
export function useFormValues<Values extends FieldValues>(control: Control<Values>): Values {
  return useWatch({ control }) as Values;
}
