import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Lets react-native-background-actions' service hold the microphone during a call. */
const withCallService: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    const $ = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'microphone',
      'android:stopWithTask': 'true',
    };
    application.service = [...others, { $ }];
    return mod;
  });

export default withCallService;
