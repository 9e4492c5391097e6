import type { Span } from '@fleet/core/availability/spans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWaiting } from '../../data/hooks';
import { Tappable } from '../../ui/buttons';
import { Icon } from '../../ui/icon';
import { edgeOf, fillOf } from '../../ui/style-for';
import { Text } from '../../ui/text';
import { size, type Tone, useTheme } from '../../ui/theme';
import { useOpenHold } from '../availability/use-holds';
import { waitingBadge } from '../offline/waiting-mark';
import { ROW_HEIGHT, TEXT_GROWTH, xOf } from './geometry';
import { useRenderRange, type Viewport } from './use-viewport';

export interface SpanProps {
  span: Span;
  rowTop: number;
  viewport: Viewport;
}

interface Look {
  text: string;
  /** What a screen reader says after the text. */
  details: string;
  tone: Tone;
  /** Faded from the booked colour, so that it cannot be taken for a block. */
  isPast?: boolean;
}

const HEIGHT = 34;
const NARROWEST = 8;
/** A phone may draw a bordered view as a bitmap, so a longer bar is cut to the days drawn. */
const WIDEST = 1000;
const ROOM_FOR_TEXT = 28;

/** `hidden` is how much of the bar lies under the names. Its text starts after that. */
function useExtent({ span, viewport }: SpanProps): { left: number; width: number; hidden: number } {
  const [start, end] = [xOf(span.from), xOf(span.to)];
  const isCut = end - start > WIDEST;
  return useRenderRange(viewport, ({ firstDay, endDay, restingX }) => {
    const left = isCut ? Math.max(start, xOf(firstDay)) : start;
    const right = isCut ? Math.min(end, xOf(endDay)) : end;
    const hidden = left < restingX && restingX < right ? restingX - left : 0;
    return { left, width: Math.max(right - left, NARROWEST), hidden };
  });
}

export function Bar({ text, details, tone, isPast, ...spanProps }: SpanProps & Look): ReactNode {
  const theme = useTheme();
  const open = useOpenHold();
  const { left, width, hidden } = useExtent(spanProps);
  const { span, rowTop } = spanProps;
  const isWaiting = useIsWaiting(span.record.id);
  const laneHeight = ROW_HEIGHT / span.lanes;
  const height = Math.min(HEIGHT, laneHeight * 0.86);
  const margin = (laneHeight - height) / 2;
  const reach = Math.max(0, size.touch - width) / 2;
  const look = [
    fillOf(theme.tint[isPast ? 'info' : tone]),
    edgeOf(isPast ? theme.card : theme[tone]),
    { left, top: rowTop + span.lane * laneHeight + margin, width, height },
  ];
  return (
    <Tappable
      aria-label={isWaiting ? `${text}, ${details}, ${waitingBadge.label}` : `${text}, ${details}`}
      hitSlop={{ left: reach, right: reach, top: margin, bottom: margin }}
      onPress={() => open(span)}
      style={[styles.bar, look]}
    >
      {width - hidden >= ROOM_FOR_TEXT && (
        <Text
          variant="label"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={TEXT_GROWTH}
          style={[styles.text, hidden > 0 && { marginLeft: hidden }]}
        >
          {text}
        </Text>
      )}
      {isWaiting && <Icon glyph={waitingBadge.icon} color={tone} size={13} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: 6 },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    minWidth: 0,
    minHeight: 0,
    borderRadius: 9,
    borderWidth: 1,
  },
});
