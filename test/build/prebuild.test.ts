import { existsSync, mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { prebuildApp, runExpoTool } from './prebuild-app';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const outputDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'miska-prebuild-')));
let projectDirectory;

beforeAll(() => {
  projectDirectory = prebuildApp(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readProjectFile(...segments) {
  return readFileSync(path.join(projectDirectory, ...segments), 'utf8');
}

describe('the iOS project', () => {
  function getTarget(name) {
    const projectPath = path.join(projectDirectory, 'ios/Miska.xcodeproj/project.pbxproj');
    const { targets } = XcodeProject.open(projectPath).rootObject.props;
    return targets.find((target) => target.props.name === name);
  }

  function getBuildSettings(targetName) {
    return getTarget(targetName).getDefaultConfiguration().props.buildSettings;
  }

  function readEntitlements(targetName) {
    return parsePlist(readProjectFile('ios', getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS));
  }

  function readInfoPlist() {
    return parsePlist(readProjectFile('ios/Miska/Info.plist'));
  }

  function readInfoPlistStrings(language) {
    return readProjectFile(`ios/Miska/Supporting/${language}.lproj/InfoPlist.strings`);
  }

  it.each([
    ['Miska', ['MiskaWatch.app', 'MiskaWidget.appex']],
    ['MiskaWatch', ['MiskaWatchWidget.appex']],
  ])('embeds in %s exactly %j', (targetName, expectedProducts) => {
    const products = getTarget(targetName)
      .props.buildPhases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
      .flatMap((phase) => phase.props.files)
      .map((file) => file.props.fileRef.props.path);

    expect(products.sort()).toEqual(expectedProducts);
  });

  it.each([
    ['Miska', 'app.miska'],
    ['MiskaWidget', 'app.miska.widget'],
    ['MiskaWatch', 'app.miska.watch'],
    ['MiskaWatchWidget', 'app.miska.watch.widget'],
  ])('gives %s the bundle id %s', (targetName, expectedBundleId) => {
    expect(getBuildSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER).toBe(expectedBundleId);
  });

  it('writes a source map in a release build', () => {
    const { buildConfigurations } = getTarget('Miska').props.buildConfigurationList.props;
    const release = buildConfigurations.find(({ props }) => props.name === 'Release');

    expect(release.props.buildSettings.SOURCEMAP_FILE).toBe(
      '$(DERIVED_FILE_DIR)/main.jsbundle.map',
    );
  });

  it('pairs the watch app with the phone app', () => {
    expect(getBuildSettings('MiskaWatch')).toMatchObject({
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.miska',
    });
  });

  it.each([
    ['MiskaWidget', 'widget'],
    ['MiskaWatch', 'watch'],
    ['MiskaWatchWidget', 'watch-widget'],
  ])('builds %s from targets/%s and the shared sources', (targetName, expectedDirectory) => {
    const groups = getTarget(targetName).props.fileSystemSynchronizedGroups;

    expect(groups.map((group) => group.props.path)).toEqual([expectedDirectory, '_shared']);
  });

  // Xcode excludes each listed path, relative to the group. The plugin lists paths that do not exist.
  it('excludes no shared source from any target', () => {
    const [sharedGroup] = getTarget('Miska').props.fileSystemSynchronizedGroups;
    const excludedPaths = sharedGroup.props.exceptions
      .flatMap((exceptionSet) => exceptionSet.props.membershipExceptions)
      .filter((filePath) => existsSync(path.join(projectDirectory, 'targets/_shared', filePath)));

    expect(excludedPaths).toEqual([]);
  });

  it.each(['MiskaWidget', 'MiskaWatch', 'MiskaWatchWidget'])(
    'entitles %s to the app group only',
    (targetName) => {
      expect(readEntitlements(targetName)).toEqual({
        'com.apple.security.application-groups': ['group.app.miska'],
      });
    },
  );

  it('entitles the app to the app group, HealthKit and Sign in with Apple only', () => {
    expect(readEntitlements('Miska')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.app.miska'],
    });
  });

  it.each([
    'targets/_shared/AppGroup.swift',
    'modules/watch-bridge/ios/BridgeStorage+AppGroup.swift',
  ])('opens the entitled app group in %s', (filePath) => {
    expect(readProjectFile(filePath)).toContain('"group.app.miska"');
  });

  it('links the watch bridge and its AppDelegate subscriber', () => {
    const args = ['resolve', '--platform', 'apple', '--json'];
    const { modules } = JSON.parse(runExpoTool(projectDirectory, 'expo-modules-autolinking', args));

    expect(modules.find(({ packageName }) => packageName === 'watch-bridge')).toMatchObject({
      modules: [{ class: 'WatchBridgeModule' }],
      appDelegateSubscribers: ['WatchBridgeAppDelegateSubscriber'],
    });
  });

  it('has no usage string for a permission that the app does not use', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    // expo-dev-client adds the local network key, and removes it from a release build.
    expect(new Set(usageKeys)).toEqual(new Set([...USAGE_KEYS, 'NSLocalNetworkUsageDescription']));
  });

  it('has no background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  it.each(['CFBundleDisplayName', ...USAGE_KEYS])('has %s in both languages', (key) => {
    expect(readInfoPlistStrings('en')).toContain(`${key} = "${readInfoPlist()[key]}";`);
    expect(readInfoPlistStrings('uk')).toContain(`${key} = "Миска`);
  });
});

describe('the Android project', () => {
  async function readPermissionAttributes(manifestPath) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return (manifest['uses-permission'] ?? []).map((permission) => permission.$);
  }

  /** Gradle merges each library's manifest into the app's, minus what the app marks as removed. */
  async function listMergedPermissions() {
    const libraryManifestPaths = Object.keys(
      JSON.parse(readProjectFile('package.json')).dependencies,
    )
      .map((name) => `${outputDirectory}/node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(manifestPath));
    const manifestPaths = [
      `${projectDirectory}/android/app/src/main/AndroidManifest.xml`,
      ...libraryManifestPaths,
    ];
    const permissions = (await Promise.all(manifestPaths.map(readPermissionAttributes))).flat();

    const names = new Set(permissions.map((permission) => permission['android:name']));
    for (const permission of permissions) {
      if (permission['tools:node'] === 'remove') {
        names.delete(permission['android:name']);
      }
    }
    return [...names].sort();
  }

  it('asks to read steps, active energy and sleep, and for no other health data', async () => {
    const permissions = await listMergedPermissions();

    expect(permissions.filter((name) => name.includes('.health.'))).toEqual([
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ]);
  });

  it('asks for no permission that the app does not use', async () => {
    const permissions = await listMergedPermissions();

    expect(permissions.filter((name) => !name.includes('.health.'))).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('names the app in Ukrainian', () => {
    expect(readProjectFile('android/app/src/main/res/values-b+uk/strings.xml')).toContain(
      '<string name="app_name">"Миска"</string>',
    );
  });

  it("opens the privacy page for Health Connect's rationale intent", () => {
    const source = readProjectFile('android/app/src/main/java/app/miska/MainActivity.kt');

    expect(source).toMatch(/fun onCreate\([^}]*redirectHealthRationale\(intent\)/);
    expect(source).toMatch(/fun onNewIntent\([^}]*redirectHealthRationale\(intent\)/);
    expect(source).toContain('Uri.parse("miska:///privacy")');
  });
});
