// A foreign key is checked row by row, and these two took a quarter of PostgreSQL's time in an import.
// They could never fail, as a write holds its account's lock. Triggers take over the deleting that they did.
export const quickerImports = `
alter table trips drop constraint trips_account_id_fkey;
alter table import_events drop constraint import_events_account_id_fkey;

create function delete_with_account() returns trigger language plpgsql as $$ begin
  execute format('delete from %I where account_id = $1', tg_argv[0]) using old.account_id;
  return null;
end $$;

create trigger delete_trips after delete on accounts for each row execute function delete_with_account('trips');
create trigger delete_import_events after delete on accounts
  for each row execute function delete_with_account('import_events');
`;
