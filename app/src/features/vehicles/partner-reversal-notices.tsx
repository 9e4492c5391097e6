import { sumSections } from '@fleet/core/partners/statement';
import type { ReactNode } from 'react';
import { useBooks } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

/** For each partner, the total of issued statements that the next one reverses if the car is deleted. */
export function PartnerReversalNotices({ vehicleId }: { vehicleId: string }): ReactNode {
  const format = useFormat();
  const { partners, partnerShares, partnerStatements } = useBooks();
  const sections = partnerStatements
    .values()
    .flatMap((statement) => statement.sections)
    .filter(({ shareId }) => partnerShares.get(shareId)?.vehicleId === vehicleId);

  return partners.values().map(({ id, name }) => {
    const issuedTotal = sumSections(sections.filter(({ shareId }) => partnerShares.get(shareId)?.partnerId === id));
    if (issuedTotal === 0) return null;
    const amount = format.money(Math.abs(issuedTotal));
    return (
      <Notice key={id} tone="warning">
        {issuedTotal > 0
          ? `Issued statements gave ${name} ${amount} for this car. If you delete it, the next statement takes that back.`
          : `Issued statements charged ${name} ${amount} of this car’s losses. If you delete it, the next statement gives that back.`}
      </Notice>
    );
  });
}
