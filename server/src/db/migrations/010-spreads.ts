export const spreads = `
create table car_spreads (
  account_id uuid not null references accounts (account_id) on delete cascade,
  kind text collate "C" not null,
  car text collate "C" not null,
  spreads json,
  primary key (account_id, kind, car)
);
alter table car_spreads alter spreads set storage external;
call isolate_by_account('car_spreads');

-- PostgreSQL itself empties a row that is out of date, so no way of changing a record can leave a wrong total.
-- The argument selects from the records that have changed.
create function forget_spreads() returns trigger language plpgsql as $$ begin
  execute format($query$
    insert into car_spreads (account_id, kind, car)
    select account_id, %L, coalesce(vehicle_id::text, '')
    from (select distinct account_id, vehicle_id from %s) as cars,
      -- An account that is being deleted needs none.
      lateral (select from accounts where accounts.account_id = cars.account_id limit 1) as living
    on conflict (account_id, kind, car) do update set spreads = null where car_spreads.spreads is not null
  $query$, tg_table_name, tg_argv[0]);
  return null;
end $$;

-- Call it again if a kind's spread comes to depend on other columns, or is worked out in another way.
create procedure watch_spreads(name text, money_columns text) language plpgsql as $$ begin
  execute format($query$
    create or replace trigger spreads_added after insert on %1$I referencing new table as later
      execute function forget_spreads('later');
    create or replace trigger spreads_removed after delete on %1$I referencing old table as earlier
      execute function forget_spreads('earlier');
    create or replace trigger spreads_changed after update on %1$I referencing old table as earlier new table as later
      execute function forget_spreads(
        '(table earlier union all table later) as sides group by account_id, id, vehicle_id, %2$s having count(*) = 1');

    insert into car_spreads (account_id, kind, car)
    select distinct account_id, %1$L, coalesce(vehicle_id::text, '') from %1$I
    on conflict (account_id, kind, car) do update set spreads = null
  $query$, name, money_columns);
end $$;

call watch_spreads('trips', 'pickup_local, return_local, cancelled_on, gross_amount, platform_fee');
call watch_spreads('adjustments', 'date, amount');
call watch_spreads('expenses', 'start_date, end_date, amount');
`;
