import { accountRule } from '../account/account-rule';
import { adjustmentRule } from '../adjustments/adjustment-rule';
import { blockRule } from '../blocks/block-rule';
import { expenseRule } from '../expenses/expense-rule';
import { loanRule } from '../loans/loan-rule';
import { reviewRule } from '../mail/review-rule';
import { maintenanceRule } from '../maintenance/maintenance-rule';
import { messageRule, threadRule } from '../messages/message-rules';
import { shareRule } from '../partners/share-rule';
import { statementRule } from '../partners/statement-rule';
import { receiptRule } from '../receipts/receipt-rule';
import type { Kind } from '../records/kinds';
import { recurringExpenseRule } from '../recurring-expenses/recurring-expense-rule';
import { ownReminderRule } from '../reminders/own-reminder-rule';
import { tripRule } from '../trips/trip-rule';
import { vehicleRule } from '../vehicles/vehicle-rule';
import type { Rule } from './edit';

/** A kind with no rule is stored as the host wrote it. */
export const rules: { [K in Kind]?: Rule<K> } = {
  accounts: accountRule,
  vehicles: vehicleRule,
  trips: tripRule,
  adjustments: adjustmentRule,
  expenses: expenseRule,
  blocks: blockRule,
  partnerShares: shareRule,
  partnerStatements: statementRule,
  maintenance: maintenanceRule,
  ownReminders: ownReminderRule,
  reviewItems: reviewRule,
  messages: messageRule,
  threads: threadRule,
  recurringExpenses: recurringExpenseRule,
  loans: loanRule,
  receipts: receiptRule,
};
