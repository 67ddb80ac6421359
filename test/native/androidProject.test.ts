import { codegenConfig } from '../../package.json';
import { LANGUAGES } from '../../src/domain/Language';
import { readProjectFile } from '../support/projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const manifest = readProjectFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle');

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

it('requests the camera and three permissions that do not prompt', () => {
  expect(
    listMatches(
      manifest,
      /<uses-permission\s+android:name="([^"]+)"(?![^>]*"remove")/g,
    ),
  ).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

it('removes the prompting permissions that libraries merge in', () => {
  expect(
    listMatches(manifest, /permission\.(\w+)"\s+tools:node="remove"/g),
  ).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_PHONE_STATE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('opts out of backup and device transfer', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

it("declares the app's languages", () => {
  const localeConfig = readProjectFile(
    `${SOURCE_DIRECTORY}/res/xml/locales_config.xml`,
  );

  expect(listMatches(localeConfig, /<locale android:name="(\w+)"/g)).toEqual(
    LANGUAGES,
  );
});

it('packages the whole font directory', () => {
  expect(buildScript).toContain('from("../../assets/fonts")');
});

it('never signs with the debug key', () => {
  expect(buildScript).not.toContain('signingConfigs.debug');
});

it('has the billing module in the package that codegen writes its superclass to', () => {
  expect(
    readProjectFile(
      `${SOURCE_DIRECTORY}/java/app/hourtag/billing/BillingModule.kt`,
    ),
  ).toContain(`package ${codegenConfig.android.javaPackageName}\n`);
});
