export const care = `
create table notifications (
  account_id uuid not null references accounts (account_id) on delete cascade,
  id uuid not null,
  version bigint not null,
  title text not null,
  body text not null,
  screen text not null,
  record_id uuid,
  created_at timestamptz not null,
  primary key (account_id, id)
);
create index on notifications (account_id, version, id);
call isolate_by_account('notifications');
`;
