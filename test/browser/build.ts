import { buildPreview } from '../support/preview';

/** Minifying would only lengthen a cold run. */
export default function buildUnminifiedPreview() {
  return buildPreview(['--no-minify']);
}
