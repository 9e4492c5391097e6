import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import { AccountDataContext, useAccountData } from '../data/hooks';
import { CrashBoundary } from './crash-boundary';
import { whenIdle } from './when-idle';

/** Goes around each screen, so that neither its crash nor its rendering holds up the others. */
export function screenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <CrashBoundary>
      <BooksOfScreen>{children}</BooksOfScreen>
    </CrashBoundary>
  );
}

/** The screen in front sees a change at once. A covered one sees it when uncovered, or when there is time. */
function BooksOfScreen({ children }: PropsWithChildren): ReactNode {
  const data = useAccountData();
  const isFocused = useIsFocused();
  const [own] = useState(() => ({ ...data, view: createStore(() => data.view.getState()) }));

  useLayoutEffect(() => {
    const follow = (): void => own.view.setState(data.view.getState(), true);
    if (isFocused) follow();
    return data.view.subscribe(isFocused ? follow : () => whenIdle([follow]));
  }, [data, own, isFocused]);

  return <AccountDataContext value={own}>{children}</AccountDataContext>;
}
