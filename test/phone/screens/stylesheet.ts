import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

/** Compiles the app's classes as Metro does for this platform, and puts them to use. */
export function loadStylesheet() {
  const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
    encoding: 'utf8',
  });
  const compiled = cssToReactNativeRuntime(css, { inlineRem: 16 });
  StyleSheet.registerCompiled(compiled);
}
