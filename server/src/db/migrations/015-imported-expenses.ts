// `countedOnce` looks for imported expenses near a date. Without this index it reads every imported toll as well.
export const importedExpenses = `
create index on expenses (account_id, end_date) where statement_key is not null and toll_at is null;
`;
