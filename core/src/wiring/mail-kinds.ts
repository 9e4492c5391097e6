import { mailboxes } from '../mail/mailbox';
import { reviewItems } from '../mail/review-item';
import { payouts } from '../payouts/payout';
import type { Reference } from '../records/references';

export const mailKinds = { payouts, mailboxes, reviewItems };

export const mailReferences: Reference[] = [{ from: 'reviewItems', field: 'tripId', to: 'trips', onDelete: 'clear' }];
