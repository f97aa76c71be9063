import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Android restarts the screens, and ends a call, for any change that the activity does not list. */
const withConfigChanges: ConfigPlugin<string[]> = (config, changes) =>
  withAndroidManifest(config, mod => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = $['android:configChanges']?.split('|') ?? [];
    $['android:configChanges'] = [...new Set([...listed, ...changes])].join('|');
    return mod;
  });

export default withConfigChanges;
