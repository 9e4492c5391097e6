import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test.each([
  ['', 1],
  ['http://fleet.example.com', 1],
  ['https://fleet.example.com/', 1],
  ['https://fleet.example.com', 0],
])('with a serverUrl of "%s", the check before a release build exits with %i', (serverUrl, exitCode) => {
  const app = mkdtempSync(join(tmpdir(), 'rental-fleet-release-'));
  onTestFinished(() => rmSync(app, { recursive: true }));
  copyFileSync(new URL('../app/check-release.js', import.meta.url), join(app, 'check-release.js'));
  writeFileSync(join(app, 'app.json'), JSON.stringify({ serverUrl }));

  const { status, stderr } = spawnSync(process.execPath, [join(app, 'check-release.js')], { encoding: 'utf8' });
  expect([status, stderr.includes('Set serverUrl')]).toEqual([exitCode, exitCode === 1]);
});
