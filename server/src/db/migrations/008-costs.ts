export const costs = `
call create_record_table('recurring_expenses');
alter table recurring_expenses
  add vehicle_id uuid,
  add category text not null,
  add amount numeric(14, 2) not null check (amount >= 0),
  add interest numeric(14, 2),
  add note text not null,
  add start_date date not null,
  add every text not null,
  add spread boolean not null,
  add until date,
  add first_expense_id uuid,
  add from_occurrence integer,
  add start_occurrence integer not null,
  add skipped integer not null,
  add next_occurrence integer not null,
  add next_date date,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred,
  add foreign key (account_id, first_expense_id) references expenses initially deferred;
create index on recurring_expenses (account_id, first_expense_id) where first_expense_id is not null;

call create_record_table('loans');
alter table loans
  add vehicle_id uuid not null,
  add principal numeric(14, 2) not null check (principal > 0),
  add rate numeric not null,
  add months integer not null,
  add start_date date not null,
  add lender text,
  add until date,
  add next_occurrence integer not null,
  add next_date date,
  add foreign key (account_id, vehicle_id) references vehicles initially deferred;

alter table expenses
  add recurring_id uuid,
  add loan_id uuid,
  add occurrence integer,
  add foreign key (account_id, recurring_id) references recurring_expenses initially deferred,
  add foreign key (account_id, loan_id) references loans initially deferred;
create index on expenses (account_id, recurring_id) where recurring_id is not null;
create index on expenses (account_id, loan_id) where loan_id is not null;

call create_record_table('receipts');
alter table receipts
  add expense_id uuid,
  add maintenance_id uuid,
  add size integer,
  add created_at timestamptz not null,
  add check (num_nonnulls(expense_id, maintenance_id) = 1),
  add foreign key (account_id, expense_id) references expenses initially deferred,
  add foreign key (account_id, maintenance_id) references maintenance initially deferred;
create index on receipts (account_id, expense_id);
create index on receipts (account_id, maintenance_id);

create table receipt_images (
  account_id uuid not null references accounts (account_id) on delete cascade,
  id uuid not null,
  bytes bytea not null,
  primary key (account_id, id),
  foreign key (account_id, id) references receipts on delete cascade
);
-- Images are compressed already.
alter table receipt_images alter bytes set storage external;
call isolate_by_account('receipt_images');
`;
