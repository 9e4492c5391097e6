export const accounts = `
-- Every table with an account's rows is passed to this.
create procedure isolate_by_account(name regclass) language plpgsql as $$ begin
  execute format('alter table %s enable row level security, force row level security', name);
  execute format('create policy own_rows on %s
    using (account_id = (select nullif(current_setting(''fleet.account_id'', true), '''')::uuid))', name);
  execute format('create policy migrations_and_backups on %s
    using ((select current_setting(''fleet.all_accounts'', true) = ''on''))', name);
end $$;

-- Starts the table for a kind of record, with what isolation and /changes need of it.
create procedure create_record_table(name text) language plpgsql as $$ begin
  execute format('create table %I (
    account_id uuid not null references accounts (account_id) on delete cascade,
    id uuid not null,
    version bigint not null,
    primary key (account_id, id))', name);
  execute format('create index on %I (account_id, version, id)', name);
  call isolate_by_account(name::regclass);
end $$;

create table accounts (
  account_id uuid not null unique,
  id uuid not null check (id = account_id),
  version bigint not null,
  email text not null unique,
  currency text not null,
  timezone text not null,
  distance_unit text not null,
  forwarding_address text not null unique,
  created_at timestamptz not null,
  primary key (account_id, id)
);
call isolate_by_account('accounts');
create policy sign_in on accounts for select using (email = current_setting('fleet.sign_in_email', true));

create policy scheduled_work on accounts for select using (current_setting('fleet.scheduler', true) = 'on');

create table passwords (
  account_id uuid primary key references accounts (account_id) on delete cascade,
  hash text not null
);
call isolate_by_account('passwords');

create table sessions (
  account_id uuid not null references accounts (account_id) on delete cascade,
  id uuid not null,
  refresh_hash text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (account_id, id)
);
call isolate_by_account('sessions');

-- Every request asks this. As one statement it takes one trip to the database, where a transaction takes four.
create function is_live_session(account uuid, session uuid, moment timestamptz) returns boolean language plpgsql as $$ begin
  perform set_config('fleet.account_id', account::text, true);
  return exists (select from sessions where account_id = account and id = session and expires_at > moment);
end $$;

create table writes (
  account_id uuid not null references accounts (account_id) on delete cascade,
  version bigint not null,
  id uuid not null,
  idempotency_key text,
  request text,
  reply json,
  at timestamptz not null,
  primary key (account_id, version),
  unique (account_id, idempotency_key)
);
call isolate_by_account('writes');

create table deletions (
  account_id uuid not null references accounts (account_id) on delete cascade,
  version bigint not null,
  id uuid not null,
  kind text not null,
  record_id uuid not null,
  primary key (account_id, version, id)
);
call isolate_by_account('deletions');

-- The layout that rate-limiter-flexible expects. Its keys are hashes, so it holds nobody's data.
create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
`;
