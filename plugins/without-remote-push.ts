import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always asks for Apple's push service, and local notifications need none. */
const withoutRemotePush: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutRemotePush;
