import {createHash} from 'node:crypto';
import type {Plugin} from 'vite';
import type {ManifestOptions} from 'vite-plugin-pwa';
import {en, translations} from './catalogue.mts';

const LIST = 'virtual:languages';

export const manifestIn = ({common, install}: typeof en, lang: string): Partial<ManifestOptions> => ({
  id: '/',
  start_url: '/',
  scope: '/',
  display: 'standalone',
  lang,
  name: common.appName,
  short_name: common.appName,
  description: install.description,
  theme_color: '#ffffff',
  background_color: '#f5f5f5',
  icons: [
    {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
    {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
    {src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable'},
  ],
});

const files = translations.map(({tag, name, words}) => {
  const source = JSON.stringify(words);
  const hash = createHash('sha256').update(source).digest('hex').slice(0, 8);
  return {tag, name, words, source, fileName: `assets/language-${tag}-${hash}.json`};
});

/** Each language's words and manifest, as files that the service worker does not fetch ahead. */
export const languageFiles: Plugin = {
  name: 'language-files',
  resolveId: id => (id === LIST ? id : undefined),
  load: id =>
    id === LIST
      ? `export default ${JSON.stringify(files.map(({tag, name, fileName}) => ({tag, name, url: `/${fileName}`})))}`
      : undefined,
  generateBundle() {
    for (const {tag, words, source, fileName} of files) {
      this.emitFile({type: 'asset', fileName, source});
      this.emitFile({
        type: 'asset',
        fileName: `manifest-${tag}.webmanifest`,
        source: JSON.stringify(manifestIn(words, tag)),
      });
    }
  },
};
