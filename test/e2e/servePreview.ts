import {startPreview} from '../../dev/browser/startPreview';

/** Playwright's global setup. It returns the teardown. */
export default async function servePreview() {
  const {url, close} = await startPreview();
  process.env.PREVIEW_URL = url;
  return close;
}
