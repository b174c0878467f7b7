import { buildPreview } from '../support/preview';

/** KEEP_BUILD=1 reuses the last build, for working on a test alone. */
export default async function build() {
  if (!process.env.KEEP_BUILD) await buildPreview();
}
