import { Refusal } from '@fleet/core/refusal';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '../data/hooks';
import { NoAnswer } from '../data/http';
import { type Action, TextButton } from './buttons';
import { Inline } from './layout';
import { Text } from './text';
import { size, useTheme } from './theme';

export interface Toast {
  text: string;
  action?: Action;
}

/** Replaces the toast that is showing, with nothing if given none. */
type ShowToast = (toast: Toast | undefined) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export const useToast = (): ShowToast => useProvided(ToastContext);

/** What to tell the host about a failed save or request. */
export function failureText(error: unknown): string {
  return error instanceof Refusal || error instanceof NoAnswer
    ? error.message
    : 'Not saved. This phone’s storage may be full.';
}

/** Runs a one-tap edit, and says how it went. Resolves to whether it worked. */
export function useAttempt(): (
  work: Promise<unknown>,
  done: string,
  undo?: () => Promise<unknown>,
) => Promise<boolean> {
  const toast = useToast();
  return async function attempt(work, done, undo?) {
    try {
      await work;
      toast({ text: done, action: undo && { label: 'Undo', onPress: () => attempt(undo(), 'Undone') } });
      return true;
    } catch (error) {
      toast({ text: failureText(error) });
      return false;
    }
  };
}

export function Toasts({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const look = { backgroundColor: useTheme().ink, bottom: useSafeAreaInsets().bottom + 84 };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(undefined), toast.action ? 6000 : 1800 + 50 * toast.text.length);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Inline role="status" gap={size.margin} style={[styles.toast, look, !toast.action && styles.passive]}>
          <Text color="background" style={styles.text}>
            {toast.text}
          </Text>
          {toast.action && <TextButton color="background" label={toast.action.label} onPress={act} />}
        </Inline>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', alignSelf: 'center', maxWidth: '92%', borderRadius: 22, paddingHorizontal: 20 },
  passive: { pointerEvents: 'none' },
  text: { paddingVertical: 12 },
});
