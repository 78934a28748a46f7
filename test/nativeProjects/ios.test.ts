import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import { version } from '../../package.json';
import { fonts } from '../../src/styles/typography';
import {
  appTarget,
  buildSettingsByConfiguration,
  listPhaseFiles,
  readPlist,
} from './support/iosProject';
import { getChildren, listFiles, readText, readXml } from './support/projectFiles';

const CATALOG_DIRECTORY = 'ios/Toothline/Images.xcassets';
const FONT_PATHS = Object.values(fonts).map(name => `assets/fonts/${name}.ttf`);

const infoPlist = readPlist('ios/Toothline/Info.plist');
const resourcePaths = listPhaseFiles(appTarget.getResourcesBuildPhase());

describe('Info.plist', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  it('explains exactly the permissions that the features use', () => {
    expect([...usageKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('gives %s a sentence that names the app', key => {
    expect(infoPlist[key]).toMatch(/^Toothline .+\.$/);
  });

  it('locks the app to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('registers the text fonts and the icon font', () => {
    const expectedNames = ['MaterialDesignIcons.ttf', ...FONT_PATHS.map(path => basename(path))];
    expect([...(infoPlist.UIAppFonts as string[])].sort()).toEqual(expectedNames.sort());
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });
});

describe('Podfile', () => {
  it('installs a handler for each permission that the app requests', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'LocationWhenInUse', 'Microphone', 'Notifications'])",
    );
  });
});

describe('privacy manifest', () => {
  it('declares only diagnostics, with no tracking and no link to the user', () => {
    const anonymous = {
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
    };
    expect(readPlist('ios/Toothline/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData', ...anonymous },
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeOtherDiagnosticData',
          ...anonymous,
        },
      ],
    });
  });
});

describe('Xcode project', () => {
  it.each([
    'assets/models/tooth-detector.onnx',
    'assets/sounds/chime.wav',
    ...FONT_PATHS,
    CATALOG_DIRECTORY,
    `ios/Toothline/${infoPlist.UILaunchStoryboardName}.storyboard`,
    'ios/Toothline/PrivacyInfo.xcprivacy',
    'ios/Settings.bundle',
  ])('bundles %s', path => {
    expect(resourcePaths).toContain(path);
    expect(existsSync(path)).toBe(true);
  });

  it('leaves the icon font to its pod, since a second copy fails the build', () => {
    expect(resourcePaths.map(path => basename(path))).not.toContain('MaterialDesignIcons.ttf');
  });

  it('compiles every Swift file', () => {
    expect(listPhaseFiles(appTarget.getSourcesBuildPhase()).sort()).toEqual(
      listFiles('ios/Toothline', '.swift').sort(),
    );
  });

  it.each(['Debug', 'Release'])("builds an iPhone app at the package's version in %s", name => {
    expect(buildSettingsByConfiguration[name]).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.toothline.app',
      MARKETING_VERSION: version,
      TARGETED_DEVICE_FAMILY: 1,
    });
  });

  it('embeds index.js in a release, whatever the environment holds', () => {
    expect(buildSettingsByConfiguration.Release).toMatchObject({ ENTRY_FILE: 'index.js' });
  });
});

describe('asset catalogue', () => {
  it('holds every image that its sets name', () => {
    const imagePaths = listFiles(CATALOG_DIRECTORY, 'set/Contents.json').flatMap(path => {
      const { images } = JSON.parse(readText(path)) as { images: { filename: string }[] };
      return images.map(({ filename }) => `${dirname(path)}/${filename}`);
    });
    expect(imagePaths.sort()).toEqual(listFiles(CATALOG_DIRECTORY, '.png').sort());
  });

  it("holds the splash storyboard's images", () => {
    const [resources] = getChildren(readXml('ios/Toothline/BootSplash.storyboard'), 'resources');
    const contentsPaths = getChildren(resources, 'image').map(
      ({ attributes }) => `${CATALOG_DIRECTORY}/${attributes.name}.imageset/Contents.json`,
    );
    expect(contentsPaths.sort()).toEqual(
      listFiles(CATALOG_DIRECTORY, '.imageset/Contents.json').sort(),
    );
  });

  it('has an opaque 1024 px app icon, as the App Store requires', async () => {
    const metadata = await sharp(`${CATALOG_DIRECTORY}/AppIcon.appiconset/icon.png`).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
