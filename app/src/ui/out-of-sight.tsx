import { type PropsWithChildren, type ReactNode, startTransition, useEffect, useState } from 'react';

/** False until the component's first frame is on the screen. */
export function useIsOnScreen(): boolean {
  const [isOnScreen, setOnScreen] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setOnScreen(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isOnScreen;
}

/** For what a host must scroll to. It is drawn just after the rest, so the screen does not wait for it. */
export function OutOfSight({ children }: PropsWithChildren): ReactNode {
  return useIsOnScreen() && children;
}
