import type { Credentials } from '@fleet/core/account/sign-in';
import { Refusal } from '@fleet/core/refusal';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useClient } from '../../data/hooks';
import { Button, TextButton } from '../../ui/buttons';
import { IconTile } from '../../ui/icon';
import { Rows, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { EmailField, PasswordField } from './credential-fields';
import { ForgotPassword } from './forgot-password';
import { NotAffiliated } from './not-affiliated';

export function SignInScreen({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const { sessions, connection } = useClient();
  const { control, handleSubmit, formState, setFocus, getValues, reset } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });
  const [failure, setFailure] = useState<string>();
  const [isForgotten, setForgotten] = useState(false);

  const signIn = handleSubmit(async (credentials) => {
    if (!credentials.email.trim() || !credentials.password) return setFailure('Enter your email and password');
    setFailure(undefined);
    await sessions.signIn(credentials).catch((error) => {
      if (error instanceof Refusal)
        setFailure(error.code === 'too_many_tries' ? error.message : 'Wrong email or password');
      else setFailure(connection.getState().online ? 'Sign-in unavailable, try again' : 'No connection');
    });
  });

  function signInWith(credentials: Credentials): void {
    setForgotten(false);
    reset(credentials);
    void signIn();
  }

  if (isForgotten) {
    return (
      <Page>
        <ForgotPassword email={getValues('email')} onReset={signInWith} />
        <TextButton label="Back to Sign in" onPress={() => setForgotten(false)} />
      </Page>
    );
  }
  return (
    <Page>
      {hasExpired && (
        <Notice tone="info" icon={Clock}>
          Your session has ended. Sign in again, and any unsent changes will be sent.
        </Notice>
      )}
      <Rows>
        <EmailField
          control={control}
          name="email"
          label="Email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          enterKeyHint="go"
          onSubmitEditing={() => signIn()}
        />
      </Rows>
      {failure ? <Notice tone="danger">{failure}</Notice> : null}
      <Button label="Sign in" busy={formState.isSubmitting} onPress={signIn} />
      <TextButton label="Forgot password?" onPress={() => setForgotten(true)} />
      <Text variant="caption" align="center">
        You need an existing account. Ask whoever runs your fleet’s server to create one.
      </Text>
      <NotAffiliated />
    </Page>
  );
}

function Page({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <Stack align="center" gap={8} style={styles.brand}>
        <IconTile glyph={CarFront} tone="accent" side={72} />
        <Text variant="title" role="heading" align="center">
          Rental Fleet
        </Text>
        <Text color="muted" align="center">
          What each car really earns.
        </Text>
      </Stack>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: size.gap, padding: size.margin },
  brand: { paddingBottom: 20 },
});
