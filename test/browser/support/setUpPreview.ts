import { servePreviewBuild } from './servePreviewBuild';

/** Playwright's global setup. It returns the teardown function. */
export default async function setUpPreview() {
  const server = await servePreviewBuild('development');
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
