import { rm } from 'node:fs/promises';
import { chromiumPath } from '../../dev/browser/chromium';
import { buildPage } from '../../dev/browser/production-build';

export default async function setup(project) {
  chromiumPath();
  const folder = await buildPage();
  project.provide('pageFolder', folder);
  return () => rm(folder, { recursive: true });
}
