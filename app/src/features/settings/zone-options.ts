import type { Option } from '../../ui/pickers/option-sheet';
// Hermes cannot list the zones that it knows, so these are the names in the tz database's zone.tab.
import zones from './time-zones.json';

/** The account's own zone comes first, whatever name it goes by. */
export function zoneOptions(current: string): Option<string>[] {
  return [...new Set([current, ...zones])].map((zone) => {
    const name = zone.replace(/_/g, ' ');
    return { value: zone, label: name.slice(name.lastIndexOf('/') + 1), detail: name };
  });
}
