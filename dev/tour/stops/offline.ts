import { type Stops, tab, tap } from '../tour';

const toProfile = [tab('More'), tap('Profile')];

export const stops: Stops = {
  'Change password': [...toProfile, tap('Change password')],
  'Signed-in phones': [...toProfile, tap('Signed-in phones')],
  'Unsent changes': [...toProfile, tap('Unsent changes')],
  'Delete account': [...toProfile, tap('Delete Account')],
};
