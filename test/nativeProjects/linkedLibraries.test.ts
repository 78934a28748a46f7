import { sdkVersions as firebaseVersions } from '../../node_modules/@react-native-firebase/app/package.json';
import { dependencies } from '../../package.json';
import { buildSettingsByConfiguration } from './support/iosProject';
import {
  getChildren,
  listFiles,
  readLinkedLibraries,
  readText,
  readXml,
} from './support/projectFiles';

const libraries = readLinkedLibraries();

function listPermissions(manifestPath: string): string[] {
  return getChildren(readXml(manifestPath), 'uses-permission').map(
    ({ attributes }) => attributes.name,
  );
}

/** Returns 0 for a file that names no literal version. */
function readMinimumIosVersion(rubyPath: string): number {
  const pattern = /(?::ios,|:ios =>|ios:|ios\.deployment_target =) ['"]([\d.]+)['"]/;
  return Number(pattern.exec(readText(rubyPath))?.[1] ?? 0);
}

describe('the minimum iOS version', () => {
  it('lets the camera deliver frames during a recording', () => {
    expect(readMinimumIosVersion('ios/Podfile')).toBeGreaterThanOrEqual(16);
  });

  it('is the same in the Podfile and the Xcode project', () => {
    for (const settings of Object.values(buildSettingsByConfiguration)) {
      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(
        readMinimumIosVersion('ios/Podfile'),
      );
    }
  });
});

describe('linked libraries', () => {
  it('add no Android permission that the app neither requests nor removes', () => {
    const libraryPermissions = libraries
      .flatMap(({ platforms }) => listFiles(`${platforms.android.sourceDir}/src`, '.xml'))
      .filter(path => /\/main\/AndroidManifest\w*\.xml$/.test(path))
      .flatMap(listPermissions);

    expect(libraryPermissions).toContain('android.permission.VIBRATE');
    expect(listPermissions('android/app/src/main/AndroidManifest.xml')).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it("support the Podfile's minimum iOS version", () => {
    const minimumVersions = libraries.map(({ platforms }) =>
      readMinimumIosVersion(platforms.ios.podspecPath),
    );

    expect(Math.max(...minimumVersions)).toBeLessThanOrEqual(readMinimumIosVersion('ios/Podfile'));
  });

  it('pin the native ONNX Runtime to the version of its JavaScript package', () => {
    const version = dependencies['onnxruntime-react-native'];
    const directory = 'node_modules/onnxruntime-react-native';

    expect(readText(`${directory}/android/build.gradle`)).toContain(
      `onnxruntime-android:${version}@aar`,
    );
    expect(readText(`${directory}/onnxruntime-react-native.podspec`)).toContain(
      `"onnxruntime-c", "${version}"`,
    );
  });

  it('get the Gradle plugin versions that React Native Firebase supports', () => {
    const { gmsGoogleServicesGradle, firebaseCrashlyticsGradle } = firebaseVersions.android;
    const rootBuildScript = readText('android/build.gradle');

    expect(rootBuildScript).toContain(`google-services:${gmsGoogleServicesGradle}"`);
    expect(rootBuildScript).toContain(`firebase-crashlytics-gradle:${firebaseCrashlyticsGradle}"`);
  });
});

// With frameworks, Swift builds every module that a pod's public headers include, and other pods
// lack the header search paths that cxxreact needs.
describe('the cxxreact module', () => {
  it("is included by none of Nitro's headers", () => {
    const headerPaths = listFiles('node_modules/react-native-nitro-modules/cpp', '.hpp');

    expect(headerPaths).not.toHaveLength(0);
    expect(headerPaths.filter(path => readText(path).includes('<cxxreact/'))).toEqual([]);
  });

  it('is not reached through the one public header of the camera worklets', () => {
    const directory = 'node_modules/react-native-vision-camera-worklets';
    const headerPath = 'nitrogen/generated/ios/VisionCameraWorklets-Swift-Cxx-Bridge.hpp';

    expect(readText(`${directory}/VisionCameraWorklets.podspec`)).toContain(
      `s.public_header_files = ["${headerPath}"]`,
    );
    expect(readText(`${directory}/${headerPath}`)).not.toContain('#include');
  });
});
