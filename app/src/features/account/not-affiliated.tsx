import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

export function NotAffiliated(): ReactNode {
  return (
    <Text variant="caption" align="center">
      Not affiliated with Turo or any other car-sharing platform.
    </Text>
  );
}
