import { PREVIEW_URL } from '../../../dev/settings.js';

/** Requests the preview's bundle once, so that its first build does not count against a test's timeout. */
export default async function buildPreview() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview bundle failed with HTTP ${response.status}: ${body}`);
  }
}
