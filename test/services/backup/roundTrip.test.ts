import fc from 'fast-check';
import { listMediaPaths } from '../../../src/models/Find';
import { encodeBytes } from '../../fakes/createFakeWorkspace';
import { BackupPhone } from '../../helpers/BackupPhone';
import { buildFavourite } from '../../helpers/backupZips';
import { buildFind } from '../../helpers/storedFinds';

const numberBetween = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const unicodeText = (maxLength: number) => fc.string({ unit: 'binary', maxLength });
const timestamp = fc
  .date({ min: new Date('1980-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const findFields = fc.record({
  createdAt: timestamp,
  updatedAt: timestamp,
  lat: fc.option(numberBetween(-90, 90)),
  lng: fc.option(numberBetween(-180, 180)),
  placeName: fc.option(unicodeText(60)),
  sizeMm: fc.option(numberBetween(1, 250)),
  note: unicodeText(250),
  detectionConfidence: fc.option(numberBetween(0, 1)),
});
const mediaTypes = fc.array(fc.constantFrom('photo' as const, 'video' as const), { maxLength: 10 });

const collection = fc.record({
  finds: fc.array(fc.tuple(findFields, mediaTypes).map(parts => buildFind(...parts))),
  fileContents: fc.infiniteStream(fc.uint8Array({ maxLength: 300, size: 'max' })),
  favouriteLabels: fc.array(unicodeText(20), { maxLength: 3 }),
  settings: fc.record({
    units: fc.constantFrom('metric' as const, 'imperial' as const),
    soundOn: fc.boolean(),
    vibrationOn: fc.boolean(),
    sensitivity: numberBetween(0.5, 0.8),
    mute: fc.boolean(),
  }),
});

test('backup then restore gives identical records and media bytes', async () => {
  await fc.assert(
    fc.asyncProperty(collection, async ({ finds, fileContents, favouriteLabels, settings }) => {
      const items = favouriteLabels.map((label, order) => ({
        ...buildFavourite(`id-${order}`, order),
        label,
      }));
      const oldPhone = await BackupPhone.create(finds, { favourites: { items }, settings });
      for (const path of listMediaPaths(finds.flatMap(find => find.media))) {
        oldPhone.services.files.documents.set(path, encodeBytes(fileContents.next().value));
      }
      const newPhone = await BackupPhone.create();
      newPhone.services.files.documentsUri = 'file:///another-container/Documents/';

      await newPhone.restoreZip(await oldPhone.createZip(), { shouldApplySettings: true });

      expect(newPhone.takeSnapshot()).toEqual(oldPhone.takeSnapshot());
    }),
    { numRuns: 50 },
  );
});
