// Generates both native projects in a temporary folder and reads what a build would be given.
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';

import { PALETTES } from '@/constants/colors';
import { UPLOAD_PART_SECONDS } from '@/constants/http';
import { dependencies } from '@/package.json';
import { EXPO_ENV, ROOT } from '@/scripts/support/processes';

const APP_ID = 'org.example.lab';
const MANIFEST = 'src/main/AndroidManifest.xml';

let copy, manifest, application, info;

const read = path => readFileSync(join(copy, path), 'utf8');
const reactNative = path =>
  read(`node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/${path}`);
const resource = path => `android/app/src/main/res/${path}`;
const pngWidth = path => readFileSync(join(copy, path)).readUInt32BE(16);
const manifestAt = async path =>
  (await XML.readXMLAsync({ path, fallback: '<manifest/>' })).manifest;
const permissionsOf = parsed =>
  (parsed['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    upTo: $['android:maxSdkVersion'],
    blocked: $['tools:node'] === 'remove',
  }));

beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'vialine-prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'assets', 'constants', 'plugins']) {
    cpSync(join(ROOT, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(join(ROOT, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      ...EXPO_ENV,
      VIALINE_APP_ID: APP_ID,
      VIALINE_BUILD_NUMBER: '42',
    },
  });
  manifest = await manifestAt(join(copy, 'android/app', MANIFEST));
  application = manifest.application[0].$;
  info = plist.parse(read('ios/Vialine/Info.plist'));
});

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test("is Vialine, under the laboratory's id, in the system's theme", () => {
    expect(read(resource('values/strings.xml'))).toContain('"app_name">Vialine<');
    expect(read(resource('values/strings.xml'))).toMatch(/user_interface_style".*>automatic</);
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/app/build.gradle')).toContain('versionCode 42');
    expect(read(`android/app/${MANIFEST}`)).toContain('android:scheme="vialine"');
  });

  test('may ask whether either WhatsApp is installed, and still opens links', () => {
    const asked = manifest.queries.flatMap(it => it.package ?? []);
    expect(asked.map(({ $ }) => $['android:name'])).toEqual(['com.whatsapp', 'com.whatsapp.w4b']);
    expect(JSON.stringify(manifest.queries)).toContain('android.intent.action.VIEW');
  });

  test('has its icons and splash', () => {
    expect(read(resource('mipmap-anydpi-v26/ic_launcher.xml'))).toContain('<monochrome');
    expect(pngWidth(resource('drawable-xxxhdpi/notification_icon.png'))).toBe(96);
    expect(pngWidth(resource('drawable-night-xxxhdpi/splashscreen_logo.png'))).toBe(1152);
    expect(read(resource('values/colors.xml'))).toContain(PALETTES.light['deep-mid']);
    expect(read(resource('values-night/colors.xml'))).toContain(PALETTES.dark.page);
  });

  test('asks only for the permissions that it uses', () => {
    const asked = permissionsOf(manifest).filter(({ blocked }) => !blocked);
    expect(asked.map(({ name, upTo }) => (upTo ? `${name} up to ${upTo}` : name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH up to 30',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'DOWNLOAD_WITHOUT_NOTIFICATION up to 28',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE up to 28',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE up to 28',
    ]);
  });

  test("gains no permission when the build merges in its packages' manifests", async () => {
    const manifests = await Promise.all(
      Object.keys(dependencies).map(name =>
        manifestAt(join(ROOT, 'node_modules', name, 'android', MANIFEST))
      )
    );
    const merged = manifests.flatMap(permissionsOf).map(({ name }) => name);
    const decided = permissionsOf(manifest).map(({ name }) => name);
    expect(merged).toContain('CAMERA');
    expect(merged.filter(name => !decided.includes(name))).toEqual([]);
  });

  test('keeps its data out of backups and transfers to a new phone', async () => {
    expect(application['android:allowBackup']).toBe('false');
    const path = join(copy, resource(`${application['android:dataExtractionRules'].slice(1)}.xml`));
    const rules = (await XML.readXMLAsync({ path }))['data-extraction-rules'];
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way][0].exclude.map(({ $ }) => `${$.domain}/${$.path}`)).toEqual(
        expect.arrayContaining(['root/.', 'file/.', 'database/.', 'sharedpref/.'])
      );
    }
  });

  test("lets the library's service hold the microphone during a call", async () => {
    const library = await manifestAt(
      join(ROOT, 'node_modules/react-native-background-actions/android', MANIFEST)
    );
    expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        'android:name': library.$.package + library.application[0].service[0].$['android:name'],
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'true',
      },
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  test('keeps its screens when a scanner connects or the text size changes', () => {
    const { $ } = manifest.application[0].activity.find(
      it => it.$['android:name'] === '.MainActivity'
    );
    const changes = $['android:configChanges'].split('|');
    const forScanner = ['keyboard', 'keyboardHidden', 'navigation'];
    const forText = ['fontScale', 'fontWeightAdjustment'];
    expect(changes).toEqual(
      expect.arrayContaining([...forScanner, ...forText, 'orientation', 'uiMode'])
    );
    // With no restart, it falls to React Native to measure the text again.
    expect(reactNative('internal/featureflags/ReactNativeFeatureFlagsDefaults.kt')).toContain(
      'enableFontScaleChangesUpdatingLayout(): Boolean = true'
    );
  });

  test("pings Firebase's connections and not an upload's, and outwaits whatever is only slow", () => {
    const source = read(`android/app/src/main/java/org/example/lab/MainApplication.kt`);
    const onCreate = source.slice(
      source.indexOf('super.onCreate()'),
      source.indexOf('loadReactNative(this)')
    );
    const [, uploads, firebase] = onCreate.split(/setOkHttpClientFactory|setCustomClientBuilder/);
    const limitsIn = code =>
      Object.fromEntries(
        [...code.matchAll(/\.(\w+)\((\d+), TimeUnit.SECONDS\)/g)].map(([, name, n]) => [name, +n])
      );
    expect(limitsIn(uploads)).toEqual({ connectTimeout: 30, readTimeout: 280, writeTimeout: 280 });
    expect(limitsIn(uploads).readTimeout).toBeLessThan(UPLOAD_PART_SECONDS);
    expect(uploads).toContain('.connectionPool(ConnectionPool(0,');
    expect(limitsIn(firebase)).toEqual({ pingInterval: 30, readTimeout: 90, writeTimeout: 90 });
    expect(firebase).toContain('.connectionPool(pingedConnections)');
    for (const name of ['NetworkingModule', 'OkHttpClientProvider', 'TimeUnit', 'ConnectionPool']) {
      expect(source).toMatch(new RegExp(`^import [\\w.]+\\.${name}$`, 'm'));
    }
  });

  test('sets those limits where its libraries still look for them', () => {
    const network = name => reactNative(`modules/network/${name}.kt`);
    expect(network('OkHttpClientProvider')).toContain('public fun setOkHttpClientFactory(');
    expect(network('OkHttpClientProvider')).toContain('public fun createClientBuilder():');
    expect(network('OkHttpClientFactory')).toContain('public fun interface');
    expect(network('NetworkingModule')).toContain('public fun setCustomClientBuilder(');
    expect(network('CustomClientBuilder')).toContain('public fun interface');
    expect(
      read('node_modules/expo/android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt')
    ).toContain('OkHttpClientProvider.createClient(');
    // If Expo's fetch became the global one, calls to functions would go without pings.
    expect(read('node_modules/expo/src/winter/runtime.native.ts')).not.toMatch(/\bfetch\b/);
  });

  test('has the version of the PDF viewer whose drawing its patch waits for', () => {
    expect(read('node_modules/react-native-pdf/android/build.gradle')).toContain(
      'zacharee:AndroidPdfViewer:4.0.1'
    );
    const patch = `patches/react-native-pdf+${dependencies['react-native-pdf']}.patch`;
    expect(readFileSync(join(ROOT, patch), 'utf8')).toMatch(
      /recycle\(\) {\n\+ +Drawing.finish\(this\);\n\+ +super.recycle\(\);/
    );
  });

  test('has room for the offline mirror', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });
});

describe('iOS', () => {
  test("is Vialine, under the laboratory's id, in the system's theme, on iPad too", () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Vialine',
      CFBundleVersion: '42',
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('vialine');
    const project = read('ios/Vialine.xcodeproj/project.pbxproj');
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('has its icon and splash', () => {
    const images = 'ios/Vialine/Images.xcassets';
    expect(pngWidth(`${images}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`)).toBe(1024);
    expect(pngWidth(`${images}/SplashScreenLogo.imageset/image@3x.png`)).toBe(336);
  });

  test('stops a build under Xcode 27 before anything else, and names Xcode 26', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(copy);
    const [first] = project.getFirstTarget().firstTarget.buildPhases;
    const { shellPath, shellScript } =
      project.hash.project.objects.PBXShellScriptBuildPhase[first.value];
    const buildWith = XCODE_VERSION_MAJOR =>
      spawnSync(shellPath, ['-c', JSON.parse(shellScript)], {
        env: { XCODE_VERSION_MAJOR },
        encoding: 'utf8',
      });
    expect(buildWith('2600')).toMatchObject({ status: 0, stdout: '', stderr: '' });
    for (const version of ['2700', '2800']) {
      expect(buildWith(version)).toMatchObject({
        status: 1,
        stdout: expect.stringMatching(/^error: Build Vialine with Xcode 26\./),
      });
    }
  });

  test('gives its own reason for each permission, and has no others', () => {
    const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Vialine .*barcodes/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Vialine .*call/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Vialine .*calls/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Vialine saves/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Vialine attaches/),
    });
  });

  test('runs in the background for calls and catching up, with no push service', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
    expect(plist.parse(read('ios/Vialine/Vialine.entitlements'))).toEqual({});
  });

  test('keeps its store out of backups, and its folder out of the Files app', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(info.UIFileSharingEnabled).toBeUndefined();
  });

  test('allows cleartext traffic only on the local network, where Metro serves a debug build', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

test.each(readdirSync(join(ROOT, 'patches')))('%s says why it exists and when it can go', name => {
  expect(readFileSync(join(ROOT, 'patches', name), 'utf8')).toMatch(
    /^# Why: .+\n(# .+\n)*# Upstream: .+\n# Remove: .+\ndiff /
  );
});
