import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

import { HTTP_SECONDS } from '../constants/http';

const { connect, ping, silence, uploadSilence } = HTTP_SECONDS;

const IMPORTS = `import com.facebook.react.modules.network.NetworkingModule
import com.facebook.react.modules.network.OkHttpClientProvider
import java.util.concurrent.TimeUnit
import okhttp3.ConnectionPool`;

const SET_UP = `    // For uploads (expo/fetch). A ping would wait behind a slow upload's bytes and so end it.
    // Instead no idle connection is kept, and a retry opens a new one.
    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder()
        .connectionPool(ConnectionPool(0, 1, TimeUnit.SECONDS))
        .connectTimeout(${connect}, TimeUnit.SECONDS)
        .readTimeout(${uploadSilence}, TimeUnit.SECONDS)
        .writeTimeout(${uploadSilence}, TimeUnit.SECONDS)
        .build()
    }
    // For Firebase (XMLHttpRequest and fetch), applied over those settings at each request.
    val pingedConnections = ConnectionPool()
    NetworkingModule.setCustomClientBuilder { builder ->
      builder
        .connectionPool(pingedConnections)
        .pingInterval(${ping}, TimeUnit.SECONDS)
        .readTimeout(${silence}, TimeUnit.SECONDS)
        .writeTimeout(${silence}, TimeUnit.SECONDS)
    }`;

/** Throws if Expo's template no longer has the anchor. */
const addAfter = (anchor: RegExp, tag: string, newSrc: string, src: string) =>
  CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 1, comment: '//' }).contents;

/** React Native's client on Android waits for ever, and sends retries down the same dead connection. */
const withHttpTimeouts: ConfigPlugin = config =>
  withMainApplication(config, mod => {
    const file = mod.modResults;
    file.contents = addAfter(/^import android\.app\./, 'http-imports', IMPORTS, file.contents);
    file.contents = addAfter(/super\.onCreate\(\)/, 'http-timeouts', SET_UP, file.contents);
    return mod;
  });

export default withHttpTimeouts;
