import type { Reminder, ReminderState } from '@fleet/core/reminders/reminders';
import type { Routine } from '@fleet/core/reminders/routines';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import type { BadgeProps } from '../../ui/badge';
import type { Format } from '../../ui/format';
import type { Glyph } from '../../ui/icon';

export const reminderIcons: Record<Routine['kind'], Glyph> = { oil_change: Droplet, registration: FileText, own: Bell };

export const reminderBadges: Record<ReminderState, BadgeProps> = {
  overdue: { label: 'Overdue', tone: 'danger' },
  due: { label: 'Due', tone: 'warning' },
  upcoming: { label: 'Upcoming', tone: 'muted' },
  done: { label: 'Done', tone: 'accent' },
};

/** `300 mi left`, `20 mi over`, `30 Jun`, or one of each. */
export function whenDue({ distanceLeft, dueDate, state }: Reminder, format: Format): string {
  const distance =
    distanceLeft !== null &&
    state !== 'done' &&
    `${format.distance(Math.abs(distanceLeft))} ${distanceLeft < 0 ? 'over' : 'left'}`;
  return [distance, dueDate && format.day(dueDate)].filter(Boolean).join(', or ');
}
