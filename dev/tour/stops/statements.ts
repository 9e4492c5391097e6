import { type Stops, tab, tap, tapFirst } from '../tour';

const toClaims = [tab('More'), tap('Tolls to claim')];

export const stops: Stops = {
  'Tolls to claim': toClaims,
  'Trip with tolls': [...toClaims, tapFirst(/days? old/)],
};
