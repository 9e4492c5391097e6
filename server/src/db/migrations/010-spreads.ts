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
create function forget_spreads() returns trigger language plpgsql as $$ begin
  insert into car_spreads (account_id, kind, car)
  select account_id, tg_table_name, coalesce(vehicle_id::text, '')
  from (select distinct account_id, vehicle_id from changed) as cars,
    -- An account that is being deleted needs none.
    lateral (select from accounts where accounts.account_id = cars.account_id limit 1) as living
  on conflict (account_id, kind, car) do update set spreads = null where car_spreads.spreads is not null;
  return null;
end $$;

do $$ declare name text; event text; side text; begin
  foreach name in array array['trips', 'adjustments', 'expenses'] loop
    for event, side in values ('insert', 'new'), ('update', 'old'), ('update', 'new'), ('delete', 'old') loop
      execute format('create trigger forget_%2$s_spreads_on_%1$s after %1$s on %3$I referencing %2$s table as changed
        execute function forget_spreads()', event, side, name);
    end loop;
    execute format('insert into car_spreads (account_id, kind, car)
      select distinct account_id, %1$L, coalesce(vehicle_id::text, '''') from %1$I', name);
  end loop;
end $$;
`;
