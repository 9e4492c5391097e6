// Toll layouts gained the `category` role. One stored without it may predate the role, so the column is guessed.
export const tollActivity = `
update statement_memory set value = value || '{"rolesToGuess": ["category"]}'
  where topic = 'layout' and value ->> 'kind' = 'toll_statement' and value -> 'columns' -> 'category' is null;
`;
