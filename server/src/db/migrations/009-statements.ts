export const statements = `
create table statement_memory (
  account_id uuid not null references accounts (account_id) on delete cascade,
  topic text collate "C" not null,
  key text collate "C" not null,
  value jsonb not null,
  primary key (account_id, topic, key)
);
call isolate_by_account('statement_memory');

create unique index on expenses (account_id, statement_key) where statement_key is not null;
`;
