export const care = `
alter table accounts
  add registration_lead_days integer not null default 30,
  add own_reminder_lead_days integer not null default 30,
  add lead_distance integer not null default 800;

alter table vehicles add registration_renewed_from date;

call create_record_table('readings');
alter table readings
  add vehicle_id uuid not null,
  add date date not null,
  add mileage integer not null,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;
create index on readings (account_id, vehicle_id);

call create_record_table('own_reminders');
alter table own_reminders
  add vehicle_id uuid not null,
  add title text not null,
  add every_distance integer,
  add every_months integer,
  add due_mileage integer,
  add due_date date,
  add renewed_from date,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;
create index on own_reminders (account_id, vehicle_id);

call create_record_table('maintenance');
alter table maintenance
  add vehicle_id uuid not null,
  add type text not null,
  add date date not null,
  add mileage integer not null,
  add cost numeric(14, 2) not null check (cost >= 0),
  add note text not null,
  add own_reminder_id uuid,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred,
  add foreign key (account_id, own_reminder_id) references own_reminders initially deferred;
create index on maintenance (account_id, vehicle_id);
create index on maintenance (account_id, own_reminder_id) where own_reminder_id is not null;

alter table expenses add foreign key (account_id, maintenance_id) references maintenance initially deferred;
create index on expenses (account_id, maintenance_id) where maintenance_id is not null;

create table devices (
  account_id uuid not null references accounts (account_id) on delete cascade,
  id uuid not null,
  token text not null,
  name text not null,
  registered_at timestamptz not null,
  primary key (account_id, id)
);
call isolate_by_account('devices');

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
