import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback VAST server. Paths without a document answer 404, and `/stalled` never answers. */
export class AdServer {
  readonly documents = new Map<string, string>();
  readonly requests: IncomingMessage[] = [];
  url = '';

  private readonly server = createServer((request, response) => {
    this.requests.push(request);
    const path = request.url!.split('?')[0];
    if (path !== '/stalled') {
      response.writeHead(this.documents.has(path) ? 200 : 404).end(this.documents.get(path));
    }
  });

  get requestedPaths() {
    return this.requests.map(request => request.url);
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await new Promise(resolve => this.server.close(resolve));
  }

  async waitForRequest(path: string) {
    while (!this.requestedPaths.includes(path)) {
      await once(this.server, 'request');
    }
  }

  buildMediaFile(url: string, { type = 'video/mp4', height = 720 } = {}) {
    return `<MediaFile delivery="progressive" type="${type}" width="1280" height="${height}">${url}</MediaFile>`;
  }

  buildInlineAd(mediaFiles = this.buildMediaFile(`${this.url}/video.mp4`)) {
    return `<?xml version="1.0" encoding="UTF-8"?>
      <VAST version="4.2"><Ad id="1"><InLine>
        <AdSystem>Test</AdSystem><AdTitle>Sieve</AdTitle>
        <Impression><![CDATA[${this.url}/impression]]></Impression>
        <Error><![CDATA[${this.url}/error]]></Error>
        <Creatives><Creative><Linear>
          <Duration>00:00:15</Duration>
          <TrackingEvents><Tracking event="complete">${this.url}/complete</Tracking></TrackingEvents>
          <MediaFiles>${mediaFiles}</MediaFiles>
        </Linear></Creative></Creatives>
      </InLine></Ad></VAST>`;
  }

  buildWrapper(nextUrl: string, adCount = 1) {
    const ad = `<Ad><Wrapper>
        <AdSystem>Test</AdSystem>
        <VASTAdTagURI><![CDATA[${nextUrl}]]></VASTAdTagURI>
        <Impression>${this.url}/wrapper-impression</Impression>
        <Error>${this.url}/error</Error>
      </Wrapper></Ad>`;
    return `<VAST version="4.2">${ad.repeat(adCount)}</VAST>`;
  }
}
