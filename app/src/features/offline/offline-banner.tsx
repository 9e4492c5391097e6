import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountData, useOnline } from '../../data/hooks';
import { NoAnswer } from '../../data/http';
import { Tappable } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type Color, darkTheme, size, type Theme, useTheme } from '../../ui/theme';
import { type TroubleWords, troubleWords } from './trouble';
import { useRetryToast } from './use-retry-toast';
import { useUnsent } from './use-unsent';

/** The one place that says why the phone is not in step with the server. */
export function OfflineBanner(): ReactNode {
  const { navigate } = useNavigation();
  const { ready, photos, total, needingHost } = useUnsent();
  const lastFailure = useStore(useAccountData().status, ({ failure }) => failure);
  const failure = useOnline() ? lastFailure : new NoAnswer('network');
  const format = useFormat();
  useRetryToast();

  const onPress = total > 0 ? () => navigate('UnsentChanges') : undefined;
  const refused = needingHost > 0 && `${format.count(needingHost, 'change needs', 'changes need')} you`;
  if (!failure) return refused && <Banner isWarning title="Not sent" text={refused} onPress={onPress} />;

  const words = troubleWords(failure);
  const willPass = failure instanceof NoAnswer && failure.reason !== 'unreadable';
  if (!willPass) return <Banner isWarning {...words} onPress={onPress} />;
  const waiting = ready.length + photos > 0 && `${format.count(total, 'change is', 'changes are')} saved on this phone`;
  return <Banner title={words.title} text={waiting || refused || 'Changes are kept on this phone'} onPress={onPress} />;
}

function colorsOf(theme: Theme, isWarning: boolean): { backgroundColor: string; color: Color } {
  if (isWarning) return { backgroundColor: theme.tint.warning, color: 'warning' };
  // Ink is nearly white in the dark, where a bar of it would glare.
  return theme === darkTheme
    ? { backgroundColor: theme.tint.muted, color: 'ink' }
    : { backgroundColor: theme.ink, color: 'background' };
}

function Banner({
  title,
  text,
  isWarning = false,
  onPress,
}: TroubleWords & { isWarning?: boolean; onPress?(): void }): ReactNode {
  const { backgroundColor, color } = colorsOf(useTheme(), isWarning);
  const content = (
    <Inline style={[styles.banner, { backgroundColor }]}>
      <Icon glyph={isWarning ? TriangleAlert : CloudOff} color={color} size={16} />
      <Inline grow wrap style={styles.words}>
        <Text variant="caption" color={color} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color={color}>
          {text}
        </Text>
      </Inline>
      {onPress && <Icon glyph={ChevronRight} color={color} size={16} />}
    </Inline>
  );
  return (
    <View role="status" aria-live="polite">
      {onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    marginHorizontal: size.margin,
    marginTop: 8,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  words: { rowGap: 0 },
  title: { fontWeight: '600' },
});
