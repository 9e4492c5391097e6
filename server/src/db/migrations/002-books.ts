// References between records are checked at commit, so one write can store its changes in any order.
export const books = `
call create_record_table('vehicles');
alter table vehicles
  add name text not null,
  add make text not null,
  add model text not null,
  add year integer,
  add plate text,
  add vin text,
  add status text not null,
  add mileage integer not null,
  add last_oil_change_mileage integer,
  add oil_interval integer not null,
  add registration_due date,
  add platform_vehicle_ref text,
  add toll_tag text,
  add purchase_price numeric(14, 2),
  add purchase_date date,
  add sale_price numeric(14, 2),
  add sale_date date,
  add mileage_on date,
  add plate_seen_at timestamptz,
  add created_at timestamptz not null;

call create_record_table('guests');
alter table guests
  add name text not null,
  add phone text,
  add email text,
  add platform_ref text,
  add notes text not null;

call create_record_table('trips');
alter table trips
  add vehicle_id uuid,
  add guest_id uuid,
  add pickup_local text collate "C" not null,
  add return_local text collate "C" not null,
  add cancelled_on date,
  add gross_amount numeric(14, 2) not null check (gross_amount >= 0),
  add platform_fee numeric(14, 2) not null check (platform_fee >= 0),
  add pickup_at timestamptz not null,
  add return_at timestamptz not null,
  add cancelled_at timestamptz,
  add payout_state text not null,
  add paid_at timestamptz,
  add paid_on date,
  add notes text not null,
  add source text not null,
  add platform_name text collate "C",
  add external_ref text collate "C",
  add guest_name text,
  add breakdown jsonb not null,
  add start_odometer integer,
  add end_odometer integer,
  add unmatched_car jsonb,
  add fee_before_cancelling numeric(14, 2) not null,
  add payments jsonb not null,
  add zoneless boolean not null,
  add host_chose_car boolean not null,
  add host_marked_payout boolean not null,
  add updated_at timestamptz not null,
  add unique (account_id, external_ref, platform_name),
  add foreign key (account_id, vehicle_id) references vehicles initially deferred,
  add foreign key (account_id, guest_id) references guests initially deferred;
create index on trips (account_id, vehicle_id, return_at);
create index on trips (account_id, guest_id) where guest_id is not null;

call create_record_table('adjustments');
alter table adjustments
  add vehicle_id uuid,
  add trip_id uuid,
  add date date not null,
  add amount numeric(14, 2) not null,
  add note text not null,
  add imported boolean not null,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred,
  add foreign key (account_id, trip_id) references trips initially deferred;
create index on adjustments (account_id, vehicle_id);
create index on adjustments (account_id, trip_id);

call create_record_table('expenses');
alter table expenses
  add vehicle_id uuid,
  add start_date date not null,
  add end_date date not null check (end_date >= start_date),
  add amount numeric(14, 2) not null check (amount >= 0),
  add category text not null,
  add interest numeric(14, 2),
  add maintenance_id uuid,
  add statement_key text,
  add toll_at text,
  add note text not null,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;
create index on expenses (account_id, vehicle_id);

call create_record_table('blocks');
alter table blocks
  add vehicle_id uuid not null,
  add start_date date not null,
  add end_date date not null check (end_date >= start_date),
  add reason text not null,
  add note text not null,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;
create index on blocks (account_id, vehicle_id);

call create_record_table('tasks');
alter table tasks
  add vehicle_id uuid,
  add title text not null,
  add due_date date,
  add done boolean not null,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;

create table uploads (
  account_id uuid not null references accounts (account_id) on delete cascade,
  digest text not null,
  paid_before date,
  occurred_at timestamptz not null,
  primary key (account_id, digest)
);
call isolate_by_account('uploads');

create table import_events (
  account_id uuid not null references accounts (account_id) on delete cascade,
  external_ref text collate "C" not null,
  platform_name text collate "C" not null,
  origin text collate "C" not null,
  kind text not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  payload json not null,
  primary key (account_id, external_ref, platform_name, origin)
);
call isolate_by_account('import_events');
`;
