import { caveatsOf } from '@fleet/core/reports/caveats';
import type { Report } from '@fleet/core/reports/report';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

export function Caveats({ report }: { report: Report }): ReactNode {
  const caveats = caveatsOf(report, useFormat().money);
  if (caveats.length === 0) return null;
  return (
    <Notice tone="info" icon={Info}>
      {caveats.join(' ')}
    </Notice>
  );
}
