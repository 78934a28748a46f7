import { getSharedContent, openCollection, openFindDetail } from '../../helpers/collection';
import { pressButton, restartApp } from '../../helpers/renderApp';
import { buildFind } from '../../helpers/storedFinds';

test.each([
  ['Export CSV', () => openCollection([buildFind()])],
  ['Share', () => openFindDetail(buildFind())],
])('the file of "%s" stays in the cache until the next launch', async (buttonName, openScreen) => {
  const services = await openScreen();
  await pressButton(buttonName);
  const { uri } = getSharedContent(services).file!;
  expect(services.files.temporaryFiles.has(uri)).toBe(true);

  await restartApp(services);

  expect(services.files.temporaryFiles.has(uri)).toBe(false);
});
