import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/buttons';
import { EmptyState } from '../ui/notice';
import { size } from '../ui/theme';

export function Centered({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.centered}>{children}</View>;
}

/** Fills the screen when the app cannot go on. */
export function Blocked({
  title,
  text,
  onRetry,
  children,
}: PropsWithChildren<{ title: string; text: string; onRetry(): void }>): ReactNode {
  return (
    <Centered>
      <EmptyState icon={TriangleAlert} title={title} text={text}>
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </Centered>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center', padding: size.margin } });
