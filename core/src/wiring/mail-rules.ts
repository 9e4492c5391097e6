import { reviewRule } from '../mail/review-rule';

export const mailRules = { reviewItems: reviewRule };
