import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, SectionTitle, Stack } from './layout';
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
  /** Rows past `inSight` re-render one frame late, so their handlers should use functional state updates. */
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
  const hasOverflow = lines.length > inSight;
  return <RecycledLines {...{ sections, inSight, hasOverflow, top, footer, keyOfLine, renderLine }} />;
}

interface RecycledProps<Item> extends Pick<Props<Item>, 'sections' | 'inSight' | 'footer'> {
  /** Whether `sections` has more lines than `top` renders. */
  hasOverflow: boolean;
  top: ReactElement;
  keyOfLine(line: Line<Item>): string;
  renderLine(line: Line<Item>): ReactElement;
}

/** The lines after the first `inSight`, which FlashList recycles. */
interface Overflow<Item> {
  lines: Line<Item>[];
  isTruncated: boolean;
  renderItem: ListRenderItem<Line<Item>>;
}

const NO_LINES: never[] = [];

/** FlashList computes a layout for every item in `data`, so the limit starts low and doubles on `onEndReached`. */
const INITIAL_LINE_LIMIT = 100;

function RecycledLines<Item>({
  sections,
  inSight,
  hasOverflow,
  top,
  footer,
  keyOfLine,
  renderLine,
}: RecycledProps<Item>): ReactNode {
  const [lineLimit, setLineLimit] = useState(INITIAL_LINE_LIMIT);
  const [overflow, setOverflow] = useState<Overflow<Item>>();

  // The overflow lines are usually off-screen, so they update one frame after `top`. They must come from state:
  // FlashList mutates its layout while rendering, so new `data` in an interruptible render can crash it.
  useLayoutEffect(() => {
    if (!hasOverflow) {
      setOverflow(undefined);
      return;
    }
    const frameId = requestAnimationFrame(() => {
      const lines = firstLines(sections, lineLimit + 1);
      setOverflow({
        lines: lines.slice(inSight, lineLimit),
        isTruncated: lines.length > lineLimit,
        renderItem: ({ item }) => renderLine(item),
      });
    });
    return () => cancelAnimationFrame(frameId);
  }, [sections, inSight, hasOverflow, lineLimit, renderLine]);

  function raiseLineLimit(): void {
    if (overflow?.isTruncated) setLineLimit(2 * (inSight + overflow.lines.length));
  }

  const hasAllLines = overflow ? !overflow.isTruncated : !hasOverflow;
  return (
    <FlashList
      data={overflow?.lines ?? NO_LINES}
      keyExtractor={keyOfLine}
      getItemType={(line) => ('item' in line ? 'row' : 'title')}
      renderItem={overflow?.renderItem}
      ListHeaderComponent={top}
      ListFooterComponent={footer && hasAllLines ? <Stack style={styles.spaced}>{footer}</Stack> : null}
      onEndReached={raiseLineLimit}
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
