import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './buttons';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { size } from './theme';

interface BodyProps extends PropsWithChildren {
  /** For a screen with a `List`, which scrolls by itself. */
  fixed?: boolean;
  onRefresh?(): Promise<void>;
}

interface ScreenProps extends BodyProps {
  title: string;
  action?: ReactNode;
}

/** One of the five tabs, under a large title. */
export function TabScreen({ title, eyebrow, action, ...body }: ScreenProps & { eyebrow?: string }): ReactNode {
  return (
    <Stack grow gap={0}>
      <Inline spread style={styles.largeHeader}>
        <Stack grow gap={0}>
          {eyebrow ? <Text variant="caption">{eyebrow}</Text> : null}
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Stack>
        {action}
      </Inline>
      <Body {...body} />
    </Stack>
  );
}

/** A screen opened from another. Its footer stays in reach while the rest scrolls. */
export function Screen({ title, action, footer, ...body }: ScreenProps & { footer?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <Stack grow gap={0} style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <Inline style={styles.header}>
        <View style={styles.back}>
          <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
        </View>
        <Stack grow>
          <Text variant="heading" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        <View style={styles.action}>{action}</View>
      </Inline>
      <Body {...body} />
      {footer ? (
        <Stack gap={8} style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Stack>
  );
}

function Body({ fixed, onRefresh, children }: BodyProps): ReactNode {
  const [refreshing, setRefreshing] = useState(false);
  if (fixed)
    return (
      <Stack grow style={styles.margins}>
        {children}
      </Stack>
    );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.margins, styles.scrolled]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  largeHeader: { minHeight: 68, paddingHorizontal: size.margin, paddingTop: 12, paddingBottom: 10 },
  header: { minHeight: 60, paddingHorizontal: size.margin },
  back: { minWidth: size.touch, transform: [{ translateX: -12 }] },
  action: { minWidth: size.touch, alignItems: 'flex-end' },
  margins: { paddingHorizontal: size.margin },
  scrolled: { gap: size.gap, paddingBottom: size.margin },
  footer: { paddingHorizontal: size.margin, paddingTop: 8, paddingBottom: size.margin },
});
