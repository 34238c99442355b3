import {createRequire} from 'node:module';
import path from 'node:path';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {browserCheck} from './vite/browserCheck.mts';
import {en} from './vite/catalogue.mts';
import {iconFont} from './vite/iconFont.mts';
import {languageFiles, manifestIn} from './vite/languageFiles.mts';

const require = createRequire(import.meta.url);
const inApp = (folder: string): string => path.join(import.meta.dirname, folder);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// react-native-calendars ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
/** These export all their controls from one file, and do not say that the unused ones can be left out. */
const PURE_LIBRARIES = /node_modules.(@rneui|react-native-calendars)/;

/** Reanimated's hooks do nothing in a production build unless their callbacks went through its Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.tsx?$/, exclude: /node_modules/}, code: /react-native-(reanimated|gesture-handler)/},
    async handler(source, filename) {
      const result = await babel.transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [[require.resolve('react-native-worklets/plugin'), {omitNativeOnlyData: true}]],
      });
      return result?.code;
    },
  },
};

/** A service worker keeps the build's own files, and no answer of the API, so that the app opens with no network. */
const offlineStart = VitePWA({
  manifest: manifestIn(en, 'en'),
  includeManifestIcons: false,
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg}'],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: null,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    importScripts: ['handover.js'],
  },
});

export default defineConfig(({mode}) => ({
  root: inApp('web'),
  logLevel: 'warn',
  plugins: [workletsPlugin, react(), iconFont(inApp('src'), inApp('web')), browserCheck, languageFiles, offlineStart],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: path.dirname(require.resolve('react-native-web/package.json'))},
      {find: /^@react-native-vector-icons\/material-icons(\/static)?$/, replacement: inApp('web/MaterialIcons.tsx')},
    ],
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    cssCodeSplit: false,
    rolldownOptions: {moduleTypes, treeshake: {moduleSideEffects: [{test: PURE_LIBRARIES, sideEffects: false}]}},
  },
}));
