export const support = `
call create_record_table('threads');
alter table threads
  add read_up_to integer not null,
  add host_email text not null,
  add message_count integer not null,
  add escalated boolean not null,
  add waiting_since timestamptz;
create index on threads (waiting_since) where escalated;

call create_record_table('messages');
alter table messages
  add position integer not null,
  add sender text not null,
  add agent_name text,
  add body text not null,
  add hand_to text,
  add topic text,
  add related jsonb not null,
  add link jsonb,
  add confidential boolean not null,
  add escalated boolean not null,
  add sent_at timestamptz not null,
  add unique (account_id, position);

create table agents (
  id uuid primary key,
  email text not null unique,
  name text not null,
  password_hash text not null
);

create table agent_sessions (
  token_hash text primary key,
  agent_id uuid not null references agents on delete cascade,
  expires_at timestamptz not null
);

-- These two policies are all that an agent's transaction sees of any account.
create policy agents on threads for select
  using (escalated and exists (select from agents where agents.id::text = current_setting('fleet.agent_id', true)));
create policy agents on messages for select
  using (not confidential and exists (select from threads where threads.account_id = messages.account_id));

create extension if not exists fuzzystrmatch;

create table help_articles (
  slug text primary key,
  title text not null,
  keywords text[] not null,
  body text not null,
  screen text,
  figure text
);

-- Each stem of each article, and where it stands. One with a phrase counts only in a question that matches that.
create materialized view help_terms as
  with parts (slug, place, text, phrase) as (
    select slug, 'body', body, null::tsquery from help_articles
    union all select slug, 'title', title, null from help_articles
    union all select slug, place, keyword, phrase
      from help_articles, unnest(keywords || title) as written, replace(written, '-', ' ') as keyword, lateral (values
        ('keyword in part', null),
        ('keyword', plainto_tsquery('english', keyword)),
        ('keyword as written', phraseto_tsquery('simple', keyword))) as forms (place, phrase))
  select distinct slug, place, phrase, lexeme from parts, unnest(to_tsvector('english', text));
create index on help_terms (lexeme);

-- The words that a typo may be corrected to.
create materialized view help_words as
  select word, nentry as uses
  from ts_stat($$ select to_tsvector('simple', concat_ws(' ', title, keywords, body)) from public.help_articles $$);
`;
