import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Client } from './data/client';
import { ClientContext, NowContext } from './data/hooks';
import { SignInScreen } from './features/account/sign-in-screen';
import { Blocked } from './shell/blocked';
import { CrashBoundary } from './shell/crash-boundary';
import { SignedIn } from './shell/signed-in';
import { Questions } from './ui/sheet';
import { darkTheme, lightTheme, ThemeContext } from './ui/theme';
import { Toasts } from './ui/toast';

export function App({ client }: { client: Client }): ReactNode {
  const { device, sessions } = client;
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const { status, session } = useStore(sessions.store);
  const [now, setNow] = useState(device.now);
  const accountId = session?.accountId;

  useEffect(() => {
    device.crashReports.setAccount(accountId);
  }, [device, accountId]);

  useEffect(() => {
    function tick(): void {
      setNow(device.now());
      void sessions.resume();
    }
    void sessions.resume();
    const timer = setInterval(tick, 60_000);
    const unsubscribe = device.onForeground(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device, sessions]);

  return (
    <ClientContext value={client}>
      <NowContext value={now}>
        <ThemeContext value={theme}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: theme.background }}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
                <CrashBoundary>
                  <Toasts>
                    <Questions>
                      {accountId && <SignedIn key={accountId} accountId={accountId} />}
                      {(status === 'signed-out' || status === 'expired') && (
                        <SignInScreen hasExpired={status === 'expired'} />
                      )}
                      {status === 'locked' && (
                        <Blocked
                          title="Unlock your phone"
                          text="Your sign-in is kept in the keychain, which would not open."
                          onRetry={sessions.resume}
                        />
                      )}
                    </Questions>
                  </Toasts>
                </CrashBoundary>
              </SafeAreaView>
            </KeyboardAvoidingView>
          </SafeAreaProvider>
        </ThemeContext>
      </NowContext>
    </ClientContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
