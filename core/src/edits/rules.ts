import { accountRule } from '../account/account-rule';
import { adjustmentRule } from '../adjustments/adjustment-rule';
import { expenseRule } from '../expenses/expense-rule';
import type { Kind } from '../records/kinds';
import { tripRule } from '../trips/trip-rule';
import { vehicleRule } from '../vehicles/vehicle-rule';
import { careRules } from '../wiring/care-rules';
import { costsRules } from '../wiring/costs-rules';
import { mailRules } from '../wiring/mail-rules';
import { offlineRules } from '../wiring/offline-rules';
import { reportsRules } from '../wiring/reports-rules';
import { scheduleRules } from '../wiring/schedule-rules';
import { statementsRules } from '../wiring/statements-rules';
import { supportRules } from '../wiring/support-rules';
import type { Rule } from './edit';

/** A kind with no rule is stored as the host wrote it. */
export const rules: { [K in Kind]?: Rule<K> } = {
  accounts: accountRule,
  vehicles: vehicleRule,
  trips: tripRule,
  adjustments: adjustmentRule,
  expenses: expenseRule,
  ...scheduleRules,
  ...careRules,
  ...mailRules,
  ...offlineRules,
  ...reportsRules,
  ...supportRules,
  ...costsRules,
  ...statementsRules,
};
