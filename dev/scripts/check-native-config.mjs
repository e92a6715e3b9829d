// Generates both native projects in a temporary directory and checks what they declare.
// Gradle's manifest merge does not run, so permissions that Maven artifacts add are not seen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'src/i18n/native'];
const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'zh-Hant'];
const FACE_DETECTOR = 'react-native-vision-camera-face-detector';

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

/** docs/privacy.md gives the reason for each. */
const ANDROID_RELEASE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'takelumi-prebuild-'));

function runNode(...scriptArguments) {
  return execFileSync(process.execPath, scriptArguments, { encoding: 'utf8', stdio: 'pipe' });
}

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readManifest(sourceSet) {
  return readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function runAutolinking(command, platform) {
  const script = 'node_modules/expo/bin/autolinking';
  return JSON.parse(runNode(script, command, '--platform', platform, '--json'));
}

/** Returns the names of the Expo modules and React Native libraries that `platform` links. */
function listLinkedPackages(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map((module) => module.packageName),
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
  ];
}

/** Returns the contents of the linked packages' files that match `pattern` in `directories`. */
function readPackageFiles(platform, directories, pattern) {
  return listLinkedPackages(platform)
    .flatMap((name) => directories.map((directory) => path.join('node_modules', name, directory)))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'));
}

/** Merges the permissions of `manifests`, which are ordered from lowest to highest priority. */
function mergePermissions(manifests) {
  const permissions = new Set();
  for (const [element] of manifests.join('').matchAll(/<uses-permission[^>]*>/g)) {
    const name = element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
    if (element.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

function listUsageKeys(text) {
  return text.match(/NS\w+UsageDescription/g)?.sort();
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runNode('dev/scripts/run-expo.mjs', 'prebuild', projectDirectory, '--no-install');
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('has the expected release permissions, without INTERNET', () => {
    const libraries = readPackageFiles('android', ['android/src/main'], /AndroidManifest\.xml$/);
    assert.deepEqual(
      mergePermissions([...libraries, readManifest('main'), readManifest('release')]),
      ANDROID_RELEASE_PERMISSIONS,
    );
  });

  test('keeps INTERNET in debug builds, for Metro', () => {
    assert(mergePermissions([readManifest('main'), readManifest('debug')]).includes('INTERNET'));
  });

  test('asks for storage access only up to Android 12', () => {
    assert.match(readManifest('main'), /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  });

  test('has backup off', () => {
    assert.match(readManifest('main'), /android:allowBackup="false"/);
  });

  test('excludes its files from device transfer', () => {
    assert.match(readManifest('main'), /dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(
      readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
      /<device-transfer>.*<exclude domain="file" path="\."\/>.*<\/device-transfer>/s,
    );
  });

  test('declares no service for background audio', () => {
    assert.doesNotMatch(readManifest('main'), /<service/);
  });

  test('links the face detector', () => {
    assert(listLinkedPackages('android').includes(FACE_DETECTOR));
  });

  test('has the minimum API level of the face detector', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/Takelumi/Info.plist');

  test('asks for the camera, the microphone and add-only photo access', () => {
    assert.deepEqual(listUsageKeys(readInfoPlist()), IOS_USAGE_KEYS);
  });

  for (const language of LANGUAGES) {
    test(`has the permission texts in ${language}`, () => {
      const text = readProjectFile(`ios/Takelumi/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.deepEqual(listUsageKeys(text), IOS_USAGE_KEYS);
    });
  }

  test('has no background mode', () => {
    assert.doesNotMatch(readInfoPlist(), /UIBackgroundModes/);
  });

  test('supports upright portrait only, which the camera outputs assume', () => {
    assert.deepEqual(readInfoPlist().match(/UIInterfaceOrientation\w+/g), [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('excludes the document directory from backup', () => {
    assert.match(
      readProjectFile('ios/Takelumi/AppDelegate.swift'),
      /URL\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  test('links VisionCamera and no ML Kit', () => {
    const podspecs = readPackageFiles('ios', ['.', 'ios', 'apple'], /\.podspec$/).join('\n');
    assert(podspecs.includes('"VisionCamera"'), 'No linked podspec is named VisionCamera.');
    assert(!podspecs.includes('MLKit'), 'A linked podspec depends on ML Kit.');
  });

  test('builds expo-audio from its patched source', () => {
    assert(runAutolinking('resolve', 'apple').configuration.buildFromSource.includes('expo-audio'));
  });
});

describe('patches', () => {
  for (const name of ['expo-audio', 'react-native-vision-camera']) {
    test(`has patched ${name}`, () => {
      const { version } = JSON.parse(fs.readFileSync(`node_modules/${name}/package.json`, 'utf8'));
      const gitArguments = ['apply', '--reverse', '--check', `patches/${name}+${version}.patch`];
      assert.doesNotThrow(() => execFileSync('git', gitArguments, { stdio: 'pipe' }));
    });
  }
});
