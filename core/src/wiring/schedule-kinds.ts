import { partners } from '../partners/partner';
import { partnerPayments } from '../partners/payment';
import { partnerShares } from '../partners/share';
import { partnerStatements } from '../partners/statement';
import type { Reference } from '../records/references';

export const scheduleKinds = { partners, partnerShares, partnerPayments, partnerStatements };

export const scheduleReferences: Reference[] = [
  { from: 'partnerShares', field: 'partnerId', to: 'partners', onDelete: 'delete' },
  { from: 'partnerShares', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'partnerPayments', field: 'partnerId', to: 'partners', onDelete: 'delete' },
  { from: 'partnerStatements', field: 'partnerId', to: 'partners', onDelete: 'delete' },
];
