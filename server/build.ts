import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

interface Manifest {
  version: string;
  engines?: object;
  dependencies: Record<string, string>;
  overrides?: Record<string, string>;
}

const readJson = async <Shape>(path: string): Promise<Shape> => JSON.parse(await readFile(path, 'utf8')) as Shape;

const root = await readJson<Manifest>('../package.json');
const server = await readJson<Manifest>('package.json');
const { packages } = await readJson<{ packages: Record<string, Manifest> }>('../package-lock.json');

// The domain is compiled in. Everything else stays a dependency, at the version that the tests ran on.
const libraries = Object.keys(server.dependencies).filter((name) => !name.startsWith('@cleatbook/'));
const locked = (name: string): string | undefined =>
  (packages[`server/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    'remux-worker': 'src/videos/remux-worker.ts',
    'calendar-worker': 'src/calendars/calendar-worker.ts',
  },
  outdir: 'dist/src',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: libraries,
});
await cp('migrations', 'dist/migrations', { recursive: true });
const manifest = {
  name: 'cleatbook-server',
  version: server.version,
  private: true,
  type: 'module',
  engines: root.engines,
  scripts: { start: 'node src/main.js' },
  dependencies: Object.fromEntries(libraries.map((name) => [name, locked(name)])),
  overrides: { 'light-my-request': root.overrides?.['light-my-request'] },
};
await writeFile('dist/package.json', `${JSON.stringify(manifest, null, 2)}\n`);
