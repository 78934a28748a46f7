import { parseEnv } from 'node:util';
import { readText } from './support/projectFiles';

/** Each file that reads `.env`, with the pattern that captures a key's name there. */
const KEY_PATTERNS = {
  'src/native/core/buildConfig.ts': /\bConfig\.([A-Z_]+)/g,
  'android/app/build.gradle': /project\.env\.get\("(\w+)"\)/g,
  'ios/Toothline/AppDelegate.swift': /RNCConfig\.env\(for: "(\w+)"\)/g,
  'ios/Toothline/ReactNativeDelegate.swift': /RNCConfig\.env\(for: "(\w+)"\)/g,
};

describe('.env.example', () => {
  it('lists exactly the keys that the app and the native projects read', () => {
    const usedKeys = Object.entries(KEY_PATTERNS).flatMap(([path, pattern]) =>
      Array.from(readText(path).matchAll(pattern), match => match[1]),
    );
    const listedKeys = Object.keys(parseEnv(readText('.env.example')));

    expect(new Set(listedKeys)).toEqual(new Set(usedKeys));
  });
});
