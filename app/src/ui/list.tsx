import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, SectionTitle, Stack } from './layout';
import { size, useTheme } from './theme';

/** One card of rows. */
export interface Section<Item> {
  title?: string;
  action?: ReactNode;
  items: readonly Item[];
}

interface Props<Item> {
  sections: Section<Item>[];
  keyOf(item: NoInfer<Item>): string;
  renderItem(item: Item): ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

type Line<Item> = { title: string; action: ReactNode } | { item: Item; isFirst: boolean; isLast: boolean };

export const idOf = ({ id }: { id: string }): string => id;

/** FlashList lays out every line that it is given, so it gets more of them only as the end comes near. */
const LINES_AT_FIRST = 100;
/** About a screenful, in one pass rather than two lines at a time. */
const firstDraw = { initialDrawBatchSize: 12 };

function firstLines<Item>(sections: Section<Item>[], count: number): Line<Item>[] {
  const lines: Line<Item>[] = [];
  for (const { title, action, items } of sections) {
    if (title && items.length > 0) lines.push({ title, action });
    for (const [at, item] of items.entries()) {
      lines.push({ item, isFirst: at === 0, isLast: at === items.length - 1 });
      if (lines.length >= count) return lines;
    }
  }
  return lines;
}

/** A list of any length, which draws only the rows in sight. It goes in a `fixed` screen. */
export function List<Item>({ sections, keyOf, renderItem, header, footer, empty }: Props<Item>): ReactNode {
  const backgroundColor = useTheme().card;
  const [count, setCount] = useState(LINES_AT_FIRST);
  const lines = useMemo(() => firstLines(sections, count), [sections, count]);
  const isCut = lines.length >= count;
  return (
    <FlashList
      data={lines}
      keyExtractor={(line) => ('item' in line ? keyOf(line.item) : line.title)}
      getItemType={(line) => ('item' in line ? 'row' : 'title')}
      renderItem={({ item: line }) =>
        'item' in line ? (
          <View style={[styles.row, { backgroundColor }, line.isFirst && styles.first, line.isLast && styles.last]}>
            {!line.isFirst && <Divider />}
            {renderItem(line.item)}
          </View>
        ) : (
          <View style={styles.title}>
            <SectionTitle {...line} />
          </View>
        )
      }
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack style={styles.spaced}>{footer}</Stack> : null}
      ListEmptyComponent={<View style={styles.spaced}>{empty}</View>}
      onEndReached={() => isCut && setCount(count * 2)}
      onEndReachedThreshold={3}
      drawDistance={250}
      overrideProps={firstDraw}
      // A row added at the top must come into sight, not push the view down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: size.margin },
  first: { borderTopLeftRadius: size.radius, borderTopRightRadius: size.radius, paddingTop: 2 },
  last: {
    borderBottomLeftRadius: size.radius,
    borderBottomRightRadius: size.radius,
    paddingBottom: 2,
    marginBottom: size.gap,
  },
  spaced: { paddingBottom: size.gap },
  title: { paddingBottom: 8 },
});
