import { useEffect } from 'react';
import { useAccountData } from '../../data/hooks';
import { troubleOf } from '../../data/sync-status';
import { useToast } from '../../ui/toast';

/** Offers a retry when an exchange times out: once, not at every poll, unless the host takes the offer. */
export function useRetryToast(): void {
  const { status, sync } = useAccountData();
  const toast = useToast();

  useEffect(() => {
    let hasOffered = false;
    function retry(): void {
      hasOffered = false;
      void sync();
    }
    return status.subscribe(({ failure }, before) => {
      if (failure === before.failure) return;
      const hasTimedOut = failure !== null && troubleOf(failure) === 'timeout';
      if (hasTimedOut && !hasOffered) toast({ text: failure.message, action: { label: 'Retry', onPress: retry } });
      hasOffered = hasTimedOut;
    });
  }, [status, sync, toast]);
}
