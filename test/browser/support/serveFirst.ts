import { servePreview } from '../../../dev/browser/servePreview';

/** Serves one production export to every worker, unless PREVIEW_URL names a running preview. */
export default async function serveFirst() {
  if (process.env.PREVIEW_URL) return;
  const { url, stop } = await servePreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
