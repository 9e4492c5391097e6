import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '../data/hooks';
import { Button, IconButton } from './buttons';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { size, useTheme } from './theme';

export interface SheetProps {
  title: string;
  onClose(): void;
}

/** Rises over the screen for as long as it is rendered. A `tall` one holds a `List`. */
export function Sheet({
  title,
  onClose,
  tall,
  children,
}: PropsWithChildren<SheetProps & { tall?: boolean }>): ReactNode {
  const theme = useTheme();
  const screen = useContext(NavigationContext);
  // A tapped notification can open another screen, to which this sheet would then seem to belong.
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);
  const panel = {
    backgroundColor: theme.background,
    borderColor: theme.line,
    paddingBottom: useSafeAreaInsets().bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { backgroundColor: theme.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.panel, panel, tall && styles.tall]}>
          <Inline spread style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Inline>
          {/* iOS shows a second modal only from inside the first, so a sheet asks its own questions. */}
          <Questions>
            {tall ? (
              <Stack grow style={styles.content}>
                {children}
              </Stack>
            ) : (
              <ScrollView contentContainerStyle={[styles.content, styles.scrolled]} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            )}
          </Questions>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface Question {
  title: string;
  text: string;
  /** The button that goes ahead. */
  yes: string;
  no?: string;
  harmless?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
const ConfirmContext = createContext<Confirm | undefined>(undefined);

export const useConfirm = (): Confirm => useProvided(ConfirmContext);

export function Questions({ children }: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<Question & { resolve(answer: boolean): void }>();
  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setAsked({ ...question, resolve })), []);

  function answer(yes: boolean): void {
    setAsked(undefined);
    asked?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet title={asked.title} onClose={() => answer(false)}>
          <Text color="muted">{asked.text}</Text>
          <Button kind={asked.harmless ? 'primary' : 'danger'} label={asked.yes} onPress={() => answer(true)} />
          <Button kind="neutral" label={asked.no ?? 'Cancel'} onPress={() => answer(false)} />
        </Sheet>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  panel: { maxHeight: '90%', borderTopLeftRadius: 24, borderTopRightRadius: 24, borderTopWidth: 1 },
  tall: { height: '85%' },
  header: { paddingLeft: size.margin, paddingRight: 6, paddingVertical: 8 },
  content: { paddingHorizontal: size.margin },
  scrolled: { gap: size.gap, paddingBottom: size.margin },
});
