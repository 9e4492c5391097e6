import { type Kind, kinds } from '@fleet/core/records/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from './notice';
import { Screen } from './screen';

/** Stands in for a record that was deleted while its screen was open. */
export function GoneScreen({ kind }: { kind: Kind }): ReactNode {
  return (
    <Screen title="Deleted">
      <EmptyState
        icon={SearchX}
        title={`This ${kinds[kind].noun} is gone`}
        text="It was deleted, here or on another phone."
      />
    </Screen>
  );
}
