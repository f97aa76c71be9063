import type { Directory } from 'expo-file-system';

/** expo-file-system's own joining leaves `[`, `]` and `|` bare, and Android then refuses the uri. */
export const uriIn = (folder: Directory, path: string): string =>
  folder.uri + path.split('/').filter(Boolean).map(encodeURIComponent).join('/');

/** react-native-blob-util takes plain paths, and decodes nothing. */
export const pathOf = (uri: string): string => decodeURIComponent(new URL(uri).pathname);
