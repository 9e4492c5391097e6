// A payout looks for the few trips that it can change. Imported history, paid on no known day, is in neither.
export const paidMarks = `
create index on trips (account_id, return_local) where payout_state = 'pending';
create index on trips (account_id, paid_on) where paid_on is not null;
`;
