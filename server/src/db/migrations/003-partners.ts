export const partners = `
call create_record_table('partners');
alter table partners
  add name text not null,
  add role text not null,
  add phone text,
  add email text,
  add notes text not null;

call create_record_table('partner_shares');
alter table partner_shares
  add partner_id uuid not null,
  add vehicle_id uuid not null,
  add percent numeric(5, 2) not null check (percent > 0 and percent <= 100),
  add basis text not null,
  add categories jsonb not null,
  add start_date date not null,
  add end_date date check (end_date >= start_date),
  add foreign key (account_id, partner_id) references partners initially deferred,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;

call create_record_table('partner_payments');
alter table partner_payments
  add partner_id uuid not null,
  add date date not null,
  add amount numeric(14, 2) not null check (amount > 0),
  add note text not null,
  add foreign key (account_id, partner_id) references partners initially deferred;

call create_record_table('partner_statements');
alter table partner_statements
  add partner_id uuid not null,
  add month text collate "C" not null,
  add first_month text collate "C" not null,
  add partner_name text not null,
  add issued_on date not null,
  add brought_forward numeric(14, 2) not null,
  add sections jsonb not null,
  add payments jsonb not null,
  add balance numeric(14, 2) not null,
  add unique (account_id, partner_id, month),
  add foreign key (account_id, partner_id) references partners initially deferred;
`;
