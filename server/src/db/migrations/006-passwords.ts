export const passwords = `
alter table sessions add device_name text not null default '', add last_seen_at timestamptz;
update sessions set last_seen_at = created_at;
alter table sessions alter last_seen_at set not null;

create table reset_codes (
  account_id uuid primary key references accounts (account_id) on delete cascade,
  hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);
call isolate_by_account('reset_codes');
`;
