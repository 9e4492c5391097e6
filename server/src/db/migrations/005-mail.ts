export const mail = `
create policy mail_routing on accounts for select
  using (forwarding_address = current_setting('fleet.mail_recipient', true));

alter table import_events add via text not null, add undated boolean not null;
alter table trips add host_chose_guest boolean not null default false;

-- The last ten digits, so that a number matches with or without its country code.
alter table guests add phone_key text generated always as (right(regexp_replace(phone, '[^0-9]', '', 'g'), 10)) stored;
create index on guests (account_id, phone_key);
create index on guests (account_id, platform_ref);

create table mails (
  account_id uuid not null references accounts (account_id) on delete cascade,
  id uuid not null,
  raw bytea not null,
  received_at timestamptz not null,
  primary key (account_id, id)
);
call isolate_by_account('mails');

call create_record_table('mailboxes');
alter table mailboxes add last_mail_at timestamptz not null, add confirmation_url text, add link_opened boolean not null;

call create_record_table('review_items');
alter table review_items
  add dismissed boolean not null,
  add trip_id uuid,
  add sender text not null,
  add subject text not null,
  add text text not null,
  add reason text not null,
  add read jsonb not null,
  add received_at timestamptz not null,
  add foreign key (account_id, trip_id) references trips initially deferred;
create index on review_items (account_id, trip_id) where trip_id is not null;

create table payout_sightings (
  account_id uuid not null references accounts (account_id) on delete cascade,
  platform_name text not null,
  origin text not null,
  via text not null,
  date date not null,
  amount numeric(14, 2) not null,
  external_ref text,
  primary key (account_id, platform_name, origin)
);
call isolate_by_account('payout_sightings');

call create_record_table('payouts');
alter table payouts
  add platform_name text not null,
  add date date not null,
  add amount numeric(14, 2) not null,
  add external_ref text,
  add in_ledger boolean not null;
`;
