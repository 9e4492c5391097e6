import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useClient } from '../data/hooks';
import { Button } from '../ui/buttons';
import { Blocked } from './blocked';

/** Reports a crash inside it, and offers to try again. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={useClient().device.crashReports.report}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <Blocked title="This screen stopped working" text="Everything you saved is safe." onRetry={resetErrorBoundary}>
      {navigation?.canGoBack() && <Button kind="neutral" label="Go back" onPress={navigation.goBack} />}
    </Blocked>
  );
}
