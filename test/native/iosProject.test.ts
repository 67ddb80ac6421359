import { basename } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { codegenConfig, version } from '../../package.json';
import { appConfig } from '../../src/config/appConfig';
import { LANGUAGES } from '../../src/domain/Language';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../support/projectFiles';

const infoPlist = plist.parse(readProjectFile('ios/Hourtag/Info.plist'));
const project = xcode
  .project(resolveProjectPath('ios/Hourtag.xcodeproj/project.pbxproj'))
  .parseSync();

function listFileNames(buildPhase): string[] {
  const buildFiles = project.pbxBuildFileSection();
  return buildPhase.files.map(file => buildFiles[file.value].fileRef_comment);
}

it.each(listProjectFiles('ios/Hourtag', /\.(swift|mm)$/))(
  'compiles %s',
  path => {
    expect(listFileNames(project.pbxSourcesBuildPhaseObj())).toContain(
      basename(path),
    );
  },
);

it.each([
  'fonts',
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
  'BootSplash.storyboard',
])('bundles the resource %s', fileName => {
  expect(listFileNames(project.pbxResourcesBuildPhaseObj())).toContain(
    fileName,
  );
});

it('registers each font file', () => {
  expect(infoPlist.UIAppFonts).toEqual(listProjectFiles('assets', /\.ttf$/));
});

it("declares the app's languages", () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)('the camera prompt in %s', language => {
  const stringsPath = `Hourtag/${language}.lproj/InfoPlist.strings`;

  it('has a text', () => {
    expect(readProjectFile(`ios/${stringsPath}`)).toMatch(
      /^"NSCameraUsageDescription" = "[^"]+";$/m,
    );
  });

  it('is part of the project', () => {
    expect(project.hasFile(stringsPath)).toBeTruthy();
  });
});

it('can prompt for the camera only', () => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(['NSCameraUsageDescription']);
});

it('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it('declares crash data in the privacy manifest exactly when crashReportUrl is set', () => {
  const manifest = plist.parse(
    readProjectFile('ios/Hourtag/PrivacyInfo.xcprivacy'),
  );

  const declaresCrashData = manifest.NSPrivacyCollectedDataTypes.some(
    entry =>
      entry.NSPrivacyCollectedDataType ===
      'NSPrivacyCollectedDataTypeCrashData',
  );

  expect(declaresCrashData).toBe(appConfig.crashReportUrl !== undefined);
});

it.each(['Debug', 'Release'])(
  'has the version of package.json in %s',
  configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(
      version,
    );
  },
);

it('implements the class that codegen registers for billing', () => {
  expect(readProjectFile('ios/Hourtag/Billing/RCTNativeBilling.mm')).toContain(
    `@implementation ${codegenConfig.ios.modulesProvider.NativeBilling} `,
  );
});
