import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';

const app = resolve(import.meta.dirname, '../../app');
const modules = resolve(app, '../node_modules');
const output = mkdtempSync(join(tmpdir(), 'rental-fleet-phone-'));
const hermesc = join(
  modules,
  'hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

const env = { ...process.env, NODE_ENV: 'production', SHARED_TRANSFORMS: join(output, 'transforms') };
const run = (file, ...args) => promisify(execFile)(file, args, { cwd: app, env, maxBuffer: 2 ** 26 });
const reactNative = (...args) => run(process.execPath, join(modules, 'react-native/cli.js'), ...args);

afterAll(() => rmSync(output, { recursive: true }));

test.each(['ios', 'android'])(
  'Metro bundles the app for %s with no stand-in, and Hermes compiles it',
  async (platform) => {
    const bundle = join(output, `${platform}.js`);
    await reactNative(
      'bundle',
      `--config=${join(import.meta.dirname, 'metro.config.cjs')}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.tsx',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const ours = sources.filter((path) => !path.includes('node_modules'));
    expect(ours).toContain(join(app, 'src/device/native/device.ts'));
    expect(
      ours.filter((path) => ['dev', 'test', 'server'].some((folder) => path.startsWith(resolve(app, '..', folder)))),
    ).toEqual([]);

    const packageFolders = new Set(sources.flatMap((path) => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []));
    const packages = [...packageFolders].map((folder) => folder.split('node_modules/').at(-1));
    expect(
      packages.filter((name, at) => packages.indexOf(name) !== at),
      'packages bundled twice',
    ).toEqual([]);

    // Optimising takes five times as long as all the rest of compiling.
    await run(hermesc, '-O0', '-emit-binary', '-w', '-out', `${bundle}.hbc`, bundle);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(0);
  },
);

test('autolinking finds every native module, for both platforms', async () => {
  const { dependencies, project } = JSON.parse((await reactNative('config')).stdout);
  const declared = Object.keys(JSON.parse(readFileSync(join(app, 'package.json'), 'utf8')).dependencies);
  const folderOf = (name) => [join(app, 'node_modules', name), join(modules, name)].find(existsSync);
  const native = declared.filter(
    (name) => name !== 'react-native' && readdirSync(folderOf(name)).some((file) => file.endsWith('.podspec')),
  );
  expect(native).toContain('react-native-keychain');
  expect(native.filter((name) => !dependencies[name]?.platforms.ios || !dependencies[name]?.platforms.android)).toEqual(
    [],
  );
  expect(project).toMatchObject({
    android: { packageName: 'com.rentalfleetmanager.app' },
    ios: { sourceDir: join(app, 'ios') },
  });
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  '%s finds node_modules from inside the workspace',
  (file) => {
    const paths = [...readFileSync(join(app, file), 'utf8').matchAll(/\(["']([./]+node_modules[^"']+)["']\)/g)].map(
      ([, path]) => path,
    );
    expect(paths.length).toBeGreaterThan(0);
    expect(paths.filter((path) => !existsSync(resolve(app, dirname(file), path)))).toEqual([]);
  },
);
