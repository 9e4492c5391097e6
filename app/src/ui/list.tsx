import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, SectionTitle, Stack } from './layout';
import { useIsOnScreen } from './out-of-sight';
import { fillOf } from './style-for';
import { size, useTheme } from './theme';

/** One card of rows. */
export interface Section<Item> {
  title?: string;
  action?: ReactNode;
  items: readonly Item[];
}

interface Props<Item> {
  sections: Section<Item>[];
  /** How many rows and titles a phone shows before scrolling. */
  inSight: number;
  keyOf(item: NoInfer<Item>): string;
  renderItem(item: Item): ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

type Line<Item> = { title: string; action: ReactNode } | { item: Item; isFirst: boolean; isLast: boolean };

export const idOf = ({ id }: { id: string }): string => id;

function firstLines<Item>(sections: Section<Item>[], count: number): Line<Item>[] {
  const lines: Line<Item>[] = [];
  for (const section of sections) {
    if (lines.length >= count) break;
    const { title, action, items } = section;
    if (title && items.length > 0) lines.push({ title, action });
    for (const [at, item] of items.slice(0, count - lines.length).entries())
      lines.push({ item, isFirst: at === 0, isLast: at === items.length - 1 });
  }
  return lines;
}

/**
 * A list of any length, for a `fixed` screen. FlashList takes several passes to measure its rows, so those in sight
 * at first go in its header, which takes one.
 */
export function List<Item>({ sections, inSight, keyOf, renderItem, header, footer, empty }: Props<Item>): ReactNode {
  const card = fillOf(useTheme().card);
  const lines = firstLines(sections, inSight + 1);
  const keyOfLine = (line: Line<Item>): string => ('item' in line ? keyOf(line.item) : line.title);
  const renderLine = (line: Line<Item>): ReactElement =>
    'item' in line ? (
      <View style={[styles.row, card, line.isFirst && styles.first, line.isLast && styles.last]}>
        {!line.isFirst && <Divider />}
        {renderItem(line.item)}
      </View>
    ) : (
      <SectionTitle {...line} style={styles.title} />
    );
  const top = (
    <>
      {header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      {lines.slice(0, inSight).map((line) => (
        <Fragment key={keyOfLine(line)}>{renderLine(line)}</Fragment>
      ))}
      {lines.length === 0 && <View style={styles.spaced}>{empty}</View>}
    </>
  );
  return <RecycledLines {...{ sections, inSight, top, footer, keyOfLine, renderLine }} />;
}

interface RecycledProps<Item> extends Pick<Props<Item>, 'sections' | 'inSight' | 'footer'> {
  top: ReactElement;
  keyOfLine(line: Line<Item>): string;
  renderLine(line: Line<Item>): ReactElement;
}

/** FlashList lays out every line that it is given, so it gets more of them only as the end comes near. */
const LINES_AT_FIRST = 100;

function RecycledLines<Item>({
  sections,
  inSight,
  top,
  footer,
  keyOfLine,
  renderLine,
}: RecycledProps<Item>): ReactNode {
  const [wanted, setWanted] = useState(LINES_AT_FIRST);
  const count = useIsOnScreen() ? wanted : inSight;
  const lines = useMemo(() => firstLines(sections, count + 1), [sections, count]);
  const isCut = lines.length > count;
  return (
    <FlashList
      data={useMemo(() => lines.slice(inSight, count), [lines, inSight, count])}
      keyExtractor={keyOfLine}
      getItemType={(line) => ('item' in line ? 'row' : 'title')}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={top}
      ListFooterComponent={footer && !isCut ? <Stack style={styles.spaced}>{footer}</Stack> : null}
      onEndReached={() => isCut && count === wanted && setWanted(wanted * 2)}
      onEndReachedThreshold={3}
      drawDistance={250}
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
  title: { marginBottom: 8 },
});
