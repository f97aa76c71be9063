import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/ports/storage';

/** One phone's share of the storage that every phone on the page has in common. */
export function storageOf(phoneName: string): KeyValueStore {
  const prefix = `${phoneName}:`;
  const own = (key: string) => prefix + key;
  const bare = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)).map(bare),
    multiGet: async keys =>
      (await AsyncStorage.multiGet(keys.map(own))).map(([key, value]) => [bare(key), value]),
    multiSet: entries => AsyncStorage.multiSet(entries.map(([key, value]) => [own(key), value])),
    multiRemove: keys => AsyncStorage.multiRemove(keys.map(own)),
  };
}
