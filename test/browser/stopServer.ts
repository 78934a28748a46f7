import type { PreviewServer } from '../../scripts/preview/startPreviewServer';

declare const previewServer: PreviewServer;

export default async function stopServer() {
  await previewServer.stop();
}
