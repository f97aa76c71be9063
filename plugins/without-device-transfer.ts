import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = { exclude: DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };
const RULES = { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } };

const withRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot
      );
      await XML.writeXMLAsync({ path: join(resources, 'xml', `${RESOURCE}.xml`), xml: RULES });
      return mod;
    },
  ]);

/** Since Android 12, `allowBackup: false` no longer stops the copy to a new phone. These rules do. */
const withoutDeviceTransfer: ConfigPlugin = config =>
  withAndroidManifest(withRulesFile(config), mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
    return mod;
  });

export default withoutDeviceTransfer;
