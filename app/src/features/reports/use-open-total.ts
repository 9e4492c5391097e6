import type { TotalQuery } from '@fleet/core/reports/entries-behind';
import type { ReportScope } from '@fleet/core/reports/scope';
import { useNavigation } from '@react-navigation/native';

/** Opens the records behind one of a report's figures. */
export function useOpenTotal({ period, basis, vehicleIds }: ReportScope): (part: Partial<TotalQuery>) => void {
  const { navigate } = useNavigation();
  return (part) => navigate('Shares', { period, basis, vehicleIds, ...part });
}
