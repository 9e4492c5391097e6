/** Words that say nothing of a question's subject, beyond those that PostgreSQL leaves out by itself. */
const filler = new Set(
  `hello hi hey there thanks thank you please sorry ok okay
   could would might want wants wanted wanna like trying wondering tell know explain mean means say says
   get gets getting got go goes going put keep keeps way possible able
   just really also actually even another something somewhere thing app
   whats wheres im ive dont doesn doesnt didn didnt isn isnt aren wasn hasn hasnt haven havent cant wont`.split(/\s+/),
);

/** A question of nothing else, such as a greeting, stays whole. */
export function withoutFiller(words: string[]): string[] {
  const rest = words.filter((word) => !filler.has(word));
  return rest.length > 0 ? rest : words;
}
