import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { developmentServices } from '../../dev/services';

/** Migrates once. Each test file then clones this database. */
export default async function setup(project) {
  const name = `rental_fleet_template_${randomUUID().slice(0, 8)}`;
  const { database } = await developmentServices({ DATABASE_URL: await ensureDatabase(name) });
  await database.close();
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
