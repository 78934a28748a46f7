import { startPreviewServer } from '../../scripts/preview/startPreviewServer';

export default async function startServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  Object.assign(globalThis, { previewServer: server });
}
