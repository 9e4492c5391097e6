import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { fillOf, styleFor } from './style-for';
import { Text } from './text';
import { size, useTheme } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const gapOf = styleFor([0, 2, 3, 4, 5, 6, 8, 10, 12, 16, 32], (gap) => ({ gap, maxWidth: '100%' }));
const alignmentOf = styleFor(['center', 'flex-start', 'flex-end', 'stretch'], (alignItems: BoxProps['align']) => ({
  alignItems,
}));

export function Stack({ gap = size.gap, align, grow, style, ...props }: BoxProps): ReactNode {
  return <View style={[gapOf(gap), align && alignmentOf(align), grow && styles.grow, style]} {...props} />;
}

interface InlineProps extends BoxProps {
  /** Pushes the children apart. */
  spread?: boolean;
  wrap?: boolean;
}

export function Inline({ gap = 8, align = 'center', grow, spread, wrap, style, ...props }: InlineProps): ReactNode {
  const flow = [grow && styles.grow, spread && styles.spread, wrap && styles.wrap];
  return <View style={[styles.row, gapOf(gap), alignmentOf(align), flow, style]} {...props} />;
}

export function Card({ style, ...props }: BoxProps): ReactNode {
  return <Stack style={[styles.card, fillOf(useTheme().card), style]} {...props} />;
}

/** The scrolling part of a `fixed` screen, where that is not a `List`. */
export function Scrolling({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.scrolling}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, fillOf(useTheme().line)]} />;
}

/** A card of rows with lines between them. */
export function Rows({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Card gap={0} style={styles.rows}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

export function SectionTitle({
  title,
  action,
  style,
}: {
  title: string;
  action?: ReactNode;
  style?: ViewStyle;
}): ReactNode {
  return (
    <Inline spread wrap style={[styles.sectionTitle, style]}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action ? <View style={styles.sectionAction}>{action}</View> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  card: { borderRadius: size.radius, padding: size.margin },
  scrolling: { gap: size.gap, paddingBottom: size.margin },
  rows: { paddingVertical: 2 },
  sectionTitle: { minHeight: 28, alignContent: 'center' },
  // The action keeps its full touch target without making the title taller.
  sectionAction: { marginVertical: -8, marginLeft: 'auto' },
});
