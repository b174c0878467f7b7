import { join } from 'node:path';
import { build } from 'esbuild';
import { buildPreview, PREVIEW_DIRECTORY } from '../support/preview';

/** Each phone parses the whole bundle, so it is minified, but by esbuild: Metro's minifier is many times slower. */
export default async function buildTestPreview() {
  if (process.env.KEEP_BUILD) return;
  await buildPreview(['--no-minify']);
  const outdir = join(PREVIEW_DIRECTORY, '_expo/static/js/web');
  await build({ entryPoints: [join(outdir, '*.js')], outdir, allowOverwrite: true, minify: true, logLevel: 'error' });
}
