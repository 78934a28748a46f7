import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import sharp from 'sharp';
import { nativeFileStore } from '../../../src/native/collection/nativeFileStore';
import { nativeStillEncoder } from '../../../src/native/collection/nativeStillEncoder';
import { shareFind } from '../../../src/services/export/shareFind';
import type { SharedContent } from '../../../src/services/export/ShareSheet';
import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';
import { hasGpsTags, writeGpsPhoto } from '../../helpers/gpsPhoto';
import { buildFind } from '../../helpers/storedFinds';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  const root = fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/toothline-stills-`);
  return {
    CachesDirectoryPath: `${root}/cache`,
    TemporaryDirectoryPath: `${root}/cache`,
    DocumentDirectoryPath: root,
    exists: async (path: string) => fs.existsSync(path),
    unlink: fs.promises.unlink,
  };
});

jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));

// A loaded image keeps its file's metadata here, as a UIImage may. Only a resized one is bare pixels.
jest.mock('react-native-nitro-image', () => {
  const openImage = jest.requireActual<typeof sharp>('sharp');
  const wrapImage = (image: ReturnType<typeof sharp>, width: number, height: number) => ({
    width,
    height,
    dispose() {},
    saveToFileAsync: (path: string) => image.jpeg().toFile(path),
    async resizeAsync(newWidth: number, newHeight: number) {
      const pixels = await image.resize(newWidth, newHeight, { fit: 'fill' }).raw().toBuffer();
      const raw = { width: newWidth, height: newHeight, channels: 3 as const };
      return wrapImage(openImage(pixels, { raw }), newWidth, newHeight);
    },
  });
  const loadFromFileAsync = async (path: string) => {
    const { width, height } = (await openImage(path).metadata()).autoOrient;
    return wrapImage(openImage(path).autoOrient().keepMetadata(), width, height);
  };
  return { Images: { loadFromFileAsync } };
});

beforeAll(() => {
  mkdirSync(CachesDirectoryPath);
  mkdirSync(`${DocumentDirectoryPath}/media`);
});

afterAll(() => rmSync(DocumentDirectoryPath, { recursive: true }));

test('a photo with GPS tags is shared without them', async () => {
  const find = buildFind();
  const storedPath = `${DocumentDirectoryPath}/${find.media[0].localUri}`;
  await writeGpsPhoto(storedPath);
  expect(await hasGpsTags(readFileSync(storedPath))).toBe(true);
  const shareContent = jest.fn(async (_content: SharedContent) => true);

  await shareFind(
    { files: nativeFileStore, stillEncoder: nativeStillEncoder, shareSheet: { shareContent } },
    find,
    { shouldIncludeLocation: false, units: 'metric', formatter: createFormatter(TEST_LOCALE) },
  );

  const sharedBytes = readFileSync(fileURLToPath(shareContent.mock.lastCall![0].file!.uri));
  expect(await hasGpsTags(sharedBytes)).toBe(false);
});

test.each([
  [100, { width: 75, height: 100 }],
  [2048, { width: 300, height: 400 }],
])('a 300 × 400 photo limited to %d px becomes %j', async (maxSidePx, expectedSize) => {
  const path = `${CachesDirectoryPath}/source.jpg`;
  await writeGpsPhoto(path);

  const source = { type: 'photo' as const, uri: `file://${path}` };
  const uri = await nativeStillEncoder.encodeStill(source, { fileName: 'still.jpg', maxSidePx });

  expect(await sharp(readFileSync(fileURLToPath(uri))).metadata()).toMatchObject(expectedSize);
});

test.each([
  ['ios', '/tmp/My clip.mov'],
  ['android', 'file:///tmp/My%20clip.mov'],
] as const)("a video's frame on %s is requested as %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const path = `${CachesDirectoryPath}/frame.jpg`;
  await writeGpsPhoto(path);
  jest.mocked(createThumbnail).mockResolvedValue({ path, size: 0, mime: '', width: 0, height: 0 });

  const source = { type: 'video' as const, uri: 'file:///tmp/My%20clip.mov' };
  await nativeStillEncoder.encodeStill(source, { fileName: 'poster.jpg', maxSidePx: 100 });

  expect(jest.mocked(createThumbnail).mock.lastCall![0].url).toBe(expectedUrl);
});
