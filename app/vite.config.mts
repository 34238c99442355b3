import {createRequire} from 'node:module';
import path from 'node:path';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const require = createRequire(import.meta.url);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// react-native-calendars ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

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
  manifest: false,
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,png,ttf}'],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: null,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    importScripts: ['replace-1.0.0.js'],
  },
});

/** Chromium keeps the compiled code of a classic script that a service worker stores, but compiles a module anew. */
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      rolldownOptions: {output: {format: 'iife', strict: true}, transform: {define: {'import.meta': '{}'}}},
    },
  }),
  transformIndexHtml: html => html.replace('type="module" crossorigin', 'defer'),
};

export default defineConfig(({mode}) => ({
  root: path.join(import.meta.dirname, 'web'),
  logLevel: 'warn',
  plugins: [workletsPlugin, react(), classicScript, offlineStart],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: path.dirname(require.resolve('react-native-web/package.json'))}],
  },
  build: {emptyOutDir: true, chunkSizeWarningLimit: 4000, rolldownOptions: {moduleTypes}},
}));
