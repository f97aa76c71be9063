import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Declares each permission only up to the last API level that needs it. */
const withOldAndroidPermissions: ConfigPlugin<Record<string, number>> = (config, lastLevels) =>
  withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    const limited = Object.entries(lastLevels).map(([name, level]) => ({
      $: {
        'android:name': `android.permission.${name}`,
        'android:maxSdkVersion': String(level),
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    const names = limited.map(({ $ }) => $['android:name']);
    const others = manifest['uses-permission']?.filter(
      ({ $ }) => !names.includes($['android:name'])
    );
    manifest['uses-permission'] = [...(others ?? []), ...limited];
    return mod;
  });

export default withOldAndroidPermissions;
