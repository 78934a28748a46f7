import { AdPresenter } from '../../../src/services/ads/AdPresenter';
import { createVastAdProvider } from '../../../src/services/ads/createVastAdProvider';
import { loadVastAd } from '../../../src/services/ads/loadVastAd';
import { AdServer } from '../../helpers/AdServer';

let server: AdServer;
let presenter: AdPresenter;

beforeEach(async () => {
  server = new AdServer();
  presenter = new AdPresenter();
  await server.start();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.stop();
});

function createProvider(tagDocument: string, query = '') {
  server.documents.set('/tag', tagDocument);
  return createVastAdProvider(`${server.url}/tag${query}`, presenter);
}

async function startAd(tagDocument = server.buildInlineAd()) {
  const provider = createProvider(tagDocument);
  await provider.isAvailable();
  const result = provider.show();
  return { provider, result, playback: presenter.getPlayback()! };
}

test('these tests have the globals of Hermes: window, but no DOMParser or Image', () => {
  expect([typeof window, typeof DOMParser, typeof Image]).toEqual([
    'object',
    'undefined',
    'undefined',
  ]);
});

describe('a filled tag', () => {
  test('plays the MP4 nearest to 720p', async () => {
    const mediaFiles = [
      server.buildMediaFile(`${server.url}/720.webm`, { type: 'video/webm' }),
      server.buildMediaFile(`${server.url}/2160.mp4`, { height: 2160 }),
      server.buildMediaFile(`${server.url}/540.mp4`, { height: 540 }),
    ];
    server.documents.set('/tag', server.buildInlineAd(mediaFiles.join('')));

    expect(await loadVastAd(`${server.url}/tag`)).toMatchObject({
      videoUrl: `${server.url}/540.mp4`,
    });
  });

  test('sends the impression and then the completion', async () => {
    const { playback, result } = await startAd();

    playback.reportProgress(1);
    await server.waitForRequest('/impression');
    playback.reportEnd();
    await server.waitForRequest('/complete');

    expect(await result).toBe('completed');
    expect(server.requestedPaths).toEqual(['/tag', '/impression', '/complete']);
  });

  test('sends no completion when it is closed early', async () => {
    const { playback, result } = await startAd();

    playback.reportProgress(1);
    await server.waitForRequest('/impression');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    playback.close();

    expect(await result).toBe('dismissed');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('sends no impression when the video fails to load', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const { playback, result } = await startAd();

    playback.reportError();

    await expect(result).rejects.toThrow('failed to play');
    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  test('is shown only once', async () => {
    const { provider, playback, result } = await startAd();
    playback.close();
    await result;

    await expect(provider.show()).rejects.toThrow('before isAvailable');
  });

  test("behind a wrapper has both ads' impressions", async () => {
    server.documents.set('/tag', server.buildWrapper(`${server.url}/inline`));
    server.documents.set('/inline', server.buildInlineAd());

    expect(await loadVastAd(`${server.url}/tag`)).toMatchObject({
      startUrls: [`${server.url}/wrapper-impression`, `${server.url}/impression`],
    });
  });

  test('plays when an earlier ad in the response is broken', async () => {
    const brokenAd = '<Ad><InLine><Error>unused</Error></InLine></Ad>';
    const provider = createProvider(server.buildInlineAd().replace('<Ad ', `${brokenAd}<Ad `));

    expect(await provider.isAvailable()).toBe(true);
  });
});

describe('a request', () => {
  test('fills no identifier or location macro', async () => {
    const query = '?ifa=[IFA]&position=[LATLONG]&ip=[DEVICEIP]&limit=[LIMITADTRACKING]';

    await createProvider(server.buildInlineAd(), query).isAvailable();

    expect(server.requestedPaths).toEqual(['/tag?ifa=-1&position=-1&ip=-1&limit=1']);
  });

  test('omits cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await createProvider(server.buildInlineAd()).isAvailable();

    expect(fetchSpy.mock.calls[0][1]).toMatchObject({ credentials: 'omit' });
  });
});

describe('there is no ad with', () => {
  test('no tag address', async () => {
    expect(await createVastAdProvider(null, presenter).isAvailable()).toBe(false);
  });

  test.each<[string, () => string]>([
    ['no fill', () => `<VAST version="4.2"><Error>${server.url}/error</Error></VAST>`],
    ['an empty response', () => ''],
    ['truncated XML', () => server.buildInlineAd().slice(0, -30)],
    ['an HTML page', () => '<html><body>Sign in to Wi-Fi</body></html>'],
    ['an oversized response', () => server.buildInlineAd() + ' '.repeat(600_000)],
    ['a video that is not on the web', () => server.buildInlineAd(server.buildMediaFile('a.mp4'))],
    ['a wrapper whose target is missing', () => server.buildWrapper(`${server.url}/missing`)],
  ])('%s', async (_, buildDocument) => {
    expect(await createProvider(buildDocument()).isAvailable()).toBe(false);
  });

  test.each([1, 10])('a wrapper loop of %i ads, after six requests', async adCount => {
    const provider = createProvider(server.buildWrapper(`${server.url}/tag`, adCount));

    expect(await provider.isAvailable()).toBe(false);
    expect(server.requests).toHaveLength(6);
  });

  test('a refused connection', async () => {
    const provider = createProvider(server.buildInlineAd());
    await server.stop();

    expect(await provider.isAvailable()).toBe(false);
  });

  test('a server that does not answer for 10 seconds', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
    const isAvailable = createVastAdProvider(`${server.url}/stalled`, presenter).isAvailable();

    await server.waitForRequest('/stalled');
    jest.advanceTimersByTime(10_000);

    expect(await isAvailable).toBe(false);
  });
});
