import type { FieldsOf } from '@fleet/core/records/kinds';
import { listed } from '@fleet/core/wording';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useFormValues } from '../../ui/form/use-form-values';
import { Notice } from '../../ui/notice';

/** The tax summary lists a purchase or sale in the year of its date, so it omits one that has only a price. */
export function UndatedPriceNotice({ control }: { control: Control<FieldsOf<'vehicles'>> }): ReactNode {
  const { purchasePrice, purchaseDate, salePrice, saleDate } = useFormValues(control);
  const undatedDeals = [
    ...(purchasePrice && !purchaseDate ? ['purchase'] : []),
    ...(salePrice && !saleDate ? ['sale'] : []),
  ];
  if (undatedDeals.length === 0) return null;
  return <Notice tone="info">Without a date, the tax summary leaves out the {listed(undatedDeals)}.</Notice>;
}
