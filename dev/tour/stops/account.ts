import { type Stops, tab, tap } from '../tour';

const toProfile = [tab('More'), tap('Profile')];
const toSettings = [tab('More'), tap('Settings')];

export const stops: Stops = {
  Settings: toSettings,
  'Time zones': [...toSettings, tap('Time zone')],
  'Change password': [...toProfile, tap('Change password')],
  'Signed-in phones': [...toProfile, tap('Signed-in phones')],
  'Unsent changes': [...toProfile, tap('Unsent changes')],
  'Delete account': [...toProfile, tap('Delete Account')],
};
