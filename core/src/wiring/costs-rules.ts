import { loanRule } from '../loans/loan-rule';
import { receiptRule } from '../receipts/receipt-rule';
import { recurringExpenseRule } from '../recurring-expenses/recurring-expense-rule';

export const costsRules = { recurringExpenses: recurringExpenseRule, loans: loanRule, receipts: receiptRule };
