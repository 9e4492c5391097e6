import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { developmentSettings } from './services';

const root = resolve(import.meta.dirname, '..');

export interface ServerProcess {
  url: string;
  smtpPort: number;
  process: ChildProcess;
  /** Every line logged so far. */
  log: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: root });
}

/** Runs what `npm start` runs, on free ports. */
export async function startProductionServer(settings: Record<string, string | undefined>): Promise<ServerProcess> {
  const env = { ...process.env, ...developmentSettings, ...settings, PORT: '0', SMTP_PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: root,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const log: string[] = [];
  const lines = createInterface(child.stdout).on('line', (line) => log.push(line));
  const [firstLine] = await Promise.race([once(lines, 'line'), exit]);
  if (typeof firstLine !== 'string') throw new Error('The server did not start');
  return {
    ...JSON.parse(firstLine),
    process: child,
    log,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
