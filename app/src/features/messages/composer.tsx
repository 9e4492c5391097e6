import { NOTE_LIMIT } from '@fleet/core/records/fields';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../ui/buttons';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { Inline } from '../../ui/layout';
import { edgeOf, fillOf } from '../../ui/style-for';
import { size, useTheme } from '../../ui/theme';
import { useConfirmLeave } from '../../ui/use-confirm-leave';
import { useSend } from './use-send';

const DISCARD = { title: 'Discard your message?', text: 'It has not been sent.', yes: 'Discard', no: 'Keep writing' };

export function Composer({ placeholder }: { placeholder: string }): ReactNode {
  const theme = useTheme();
  const send = useSend();
  const [text, setText] = useState('');
  const body = text.trim();
  useConfirmLeave(body !== '', DISCARD);

  async function submit(): Promise<void> {
    // Emptied first, so a double tap sends once.
    setText('');
    if (!(await send({ body }))) setText((typedSince) => body + typedSince);
  }

  return (
    <Inline align="flex-end" style={[styles.box, fillOf(theme.card), edgeOf(theme.line)]}>
      <Input
        multiline
        aria-label="Message"
        placeholder={placeholder}
        maxLength={NOTE_LIMIT}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Tappable aria-label="Send" disabled={!body} onPress={submit} style={[styles.send, fillOf(theme.accent)]}>
        <Icon glyph={ArrowUp} color="card" size={22} />
      </Tappable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 27, borderWidth: 1, padding: 4, paddingLeft: size.margin },
  input: { maxHeight: 132, paddingTop: 12, paddingBottom: 12 },
  send: { alignItems: 'center', borderRadius: size.touch / 2 },
});
