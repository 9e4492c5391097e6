import { ConnectScreen } from '../features/mail/connect-screen';
import { ReviewItemScreen } from '../features/mail/review-item-screen';
import { ReviewScreen } from '../features/mail/review-screen';
import { TripFromMail } from '../features/mail/trip-from-mail';
import { PayoutScreen } from '../features/payouts/payout-screen';
import { PayoutsScreen } from '../features/payouts/payouts-screen';

export { MailMoreRows } from '../features/mail/more-rows';

export type MailRoutes = {
  ConnectBookings: undefined;
  Payout: { id: string };
  Payouts: undefined;
  Review: undefined;
  ReviewItem: { id: string };
  TripFromMail: { id: string };
};

export const mailScreens = {
  ConnectBookings: ConnectScreen,
  Payout: PayoutScreen,
  Payouts: PayoutsScreen,
  Review: ReviewScreen,
  ReviewItem: ReviewItemScreen,
  TripFromMail,
};
