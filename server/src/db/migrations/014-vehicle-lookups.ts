// Without statistics for an account, PostgreSQL may use this index instead of the primary key to check a foreign key,
// and then scans the account's vehicles once for each imported trip. /changes can sort so few rows without an index.
export const vehicleLookups = `
drop index vehicles_account_id_version_id_idx;
`;
