import { existsSync } from 'node:fs';
import { MEDIA_DIRECTORY } from '../../src/models/Find';
import { getChildren, listFiles, readText, readXml, type XmlElement } from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RES_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/toothline/app`;
const BACKED_UP_DIRECTORIES = ['async-storage', MEDIA_DIRECTORY];

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = getChildren(manifest, 'application');
const buildScript = readText('android/app/build.gradle');

function findComponent(tag: string, name: string): XmlElement['attributes'] | undefined {
  return getChildren(application, tag).find(({ attributes }) => attributes.name === name)
    ?.attributes;
}

/** Every resource that res/ defines, as "@type/name". */
function listResources(): string[] {
  return listFiles(RES_DIRECTORY, '.xml').flatMap(path => {
    const [, type, name] = /\/([a-z]+)[^/]*\/([^/]+)\.xml$/.exec(path)!;
    const root = readXml(path);
    return type === 'values'
      ? Object.keys(root.children).flatMap(tag =>
          getChildren(root, tag).map(({ attributes }) => `@${tag}/${attributes.name}`),
        )
      : [`@${type}/${name}`];
  });
}

describe('Android manifest', () => {
  it('requests exactly the permissions that the features use', () => {
    const requestedNames = getChildren(manifest, 'uses-permission')
      .filter(({ attributes }) => attributes.node !== 'remove')
      .map(({ attributes }) => attributes.name);

    expect(requestedNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  it('removes the advertising ID permission', () => {
    expect(
      getChildren(manifest, 'uses-permission').map(({ attributes }) => attributes),
    ).toContainEqual({
      name: 'com.google.android.gms.permission.AD_ID',
      node: 'remove',
    });
  });

  it('locks the app to portrait', () => {
    expect(findComponent('activity', '.MainActivity')?.screenOrientation).toBe('portrait');
  });

  it('starts on the splash theme', () => {
    expect(findComponent('activity', '.MainActivity')?.theme).toBe('@style/BootTheme');
  });

  it('declares the licence list as a private activity', () => {
    const activity = findComponent('activity', 'com.reactnativelegal.ReactNativeLegalActivity');
    expect(activity?.exported).toBe('false');
  });

  it('takes the Maps key from the build settings', () => {
    expect(findComponent('meta-data', 'com.google.android.geo.API_KEY')?.value).toBe(
      '${mapsApiKey}',
    );
    expect(buildScript).toContain('"mapsApiKey", project.env.get("GOOGLE_MAPS_API_KEY_ANDROID")');
  });

  it.each(['name', 'backupAgent'])('has a source file for the class in android:%s', attribute => {
    const className = application.attributes[attribute].slice(1);
    expect(readText(`${KOTLIN_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
  });
});

describe('Android resources', () => {
  it('defines every resource that the manifest, the themes and the icon refer to', () => {
    const references = [
      `${MAIN_DIRECTORY}/AndroidManifest.xml`,
      `${RES_DIRECTORY}/values/styles.xml`,
      `${RES_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`,
    ].flatMap(path => readText(path).match(/@[a-z]+\/\w+/g)!);

    expect(listResources()).toEqual(expect.arrayContaining(references));
  });

  it('has a notification icon', () => {
    expect(listResources()).toContain('@drawable/ic_notification');
  });

  it('keeps the resources that libraries look up by name from being shrunk', () => {
    const { keep } = readXml(`${RES_DIRECTORY}/raw/toothline_keep.xml`).attributes;
    expect(keep.split(',')).toEqual([
      '@raw/chime',
      '@raw/aboutlibraries',
      '@drawable/ic_notification',
    ]);
  });

  it.each(['assets/models/tooth-detector.onnx', 'assets/sounds/chime.wav', 'assets/fonts'])(
    'bundles %s',
    path => {
      expect(buildScript).toContain(`from("../../${path}")`);
      expect(existsSync(path)).toBe(true);
    },
  );
});

describe('Android backup', () => {
  const extractionRules = readXml(`${RES_DIRECTORY}/xml/data_extraction_rules.xml`);

  it.each([
    ['a backup up to Android 11', readXml(`${RES_DIRECTORY}/xml/backup_rules.xml`)],
    ['a cloud backup', getChildren(extractionRules, 'cloud-backup')[0]],
    ['a device transfer', getChildren(extractionRules, 'device-transfer')[0]],
  ])('includes the records, the media and nothing else in %s', (_description, rules) => {
    expect(getChildren(rules, 'include').map(({ attributes }) => attributes)).toEqual(
      BACKED_UP_DIRECTORIES.map(path => ({ domain: 'file', path })),
    );
  });

  it.each(BACKED_UP_DIRECTORIES)('counts %s/ towards the quota', directory => {
    expect(readText(`${KOTLIN_DIRECTORY}/CollectionBackupAgent.kt`)).toContain(`"${directory}"`);
  });

  it('is enabled with those rules', () => {
    expect(application.attributes).toMatchObject({
      allowBackup: 'true',
      fullBackupOnly: 'true',
      fullBackupContent: '@xml/backup_rules',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });
});
