import { chunks } from '@fleet/core/collections';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Tappable } from '../buttons';
import { Card, Inline } from '../layout';
import { fillOf } from '../style-for';
import { Text } from '../text';
import { useTheme } from '../theme';
import type { Option } from './option-sheet';

interface StepperProps {
  title: string;
  /** What one step is, for the arrows' labels. */
  unit: string;
  onStep(by: -1 | 1): void;
  onPressTitle?(): void;
}

export function Stepper({ title, unit, onStep, onPressTitle }: StepperProps): ReactNode {
  const heading = (
    <Text variant="heading" align="center">
      {title}
    </Text>
  );
  return (
    <Inline spread>
      <IconButton label={`Previous ${unit}`} icon={ChevronLeft} onPress={() => onStep(-1)} />
      {onPressTitle ? (
        <Tappable aria-label={`${title}, choose another ${unit}`} onPress={onPressTitle} style={styles.title}>
          {heading}
        </Tappable>
      ) : (
        heading
      )}
      <IconButton label={`Next ${unit}`} icon={ChevronRight} onPress={() => onStep(1)} />
    </Inline>
  );
}

/** Short options, all in sight at once. */
export function ChoiceGrid({
  options,
  columns,
  value,
  onChange,
}: {
  options: Option<string>[];
  columns: number;
  value: string;
  onChange(value: string): void;
}): ReactNode {
  const chosen = fillOf(useTheme().accent);
  return (
    <Card gap={0} style={styles.grid}>
      {chunks(options, columns).map((row) => (
        <Inline key={row[0]?.value} gap={0}>
          {row.map((option) => (
            <Tappable
              key={option.value}
              role="radio"
              aria-label={option.detail}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={[styles.cell, option.value === value && chosen]}
            >
              <Text align="center" color={option.value === value ? 'card' : 'ink'}>
                {option.label}
              </Text>
            </Tappable>
          ))}
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  grid: { padding: 6 },
  cell: { flex: 1, borderRadius: 11, paddingHorizontal: 4 },
});
