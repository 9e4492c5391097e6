export const repaymentsAndDoubles = `
alter table adjustments add repays_tolls boolean not null default false;
-- Until now, only its note said so.
update adjustments set repays_tolls = true where trip_id is not null and not imported and note ~* '\\mtolls?\\M';

alter table loans add replaces_imported boolean not null default true;
alter table recurring_expenses add replaces_imported boolean not null default true;
alter table maintenance add replaces_imported boolean not null default true;
`;
