import { relative } from 'node:path';
import {
  type PBXFileReference,
  type PBXResourcesBuildPhase,
  type PBXSourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import { parse, type PlistObject } from 'plist';
import { readText } from './projectFiles';

const project = XcodeProject.open('ios/Toothline.xcodeproj/project.pbxproj');

export const appTarget = project.rootObject.getMainAppTarget('ios')!;

export const buildSettingsByConfiguration = Object.fromEntries(
  appTarget.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => [
    props.name,
    props.buildSettings,
  ]),
);

export function readPlist(path: string): PlistObject {
  return parse(readText(path)) as PlistObject;
}

/** The phase's files, relative to the repository root. */
export function listPhaseFiles(phase: PBXResourcesBuildPhase | PBXSourcesBuildPhase): string[] {
  return phase.props.files.map(({ props }) =>
    relative('.', (props.fileRef as PBXFileReference).getRealPath()),
  );
}
