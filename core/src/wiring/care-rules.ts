import { maintenanceRule } from '../maintenance/maintenance-rule';
import { ownReminderRule } from '../reminders/own-reminder-rule';

export const careRules = { maintenance: maintenanceRule, ownReminders: ownReminderRule };
