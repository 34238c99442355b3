import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const inIcons = (file: string): string =>
  createRequire(import.meta.url).resolve(`@react-native-vector-icons/material-icons/${file}`);
const GLYPH_MAP = inIcons('glyphmaps/MaterialIcons.json');
const STYLESHEET = 'virtual:icon-font.css';

/** An icon's name is a typed literal, so every one that is used stands between quotes in the source. */
function glyphsNamedIn(folders: string[]): Record<string, number> {
  const source = folders
    .flatMap(folder => readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(file => path.join(folder, file)))
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const glyphs: Record<string, number> = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

/** Cuts the icon font and its table of names down to the few dozen glyphs that the app draws. */
export function iconFont(...folders: string[]): Plugin {
  const glyphs = glyphsNamedIn(folders);
  return {
    name: 'icon-font',
    enforce: 'pre',
    resolveId: id => (id === STYLESHEET ? id : undefined),
    async load(id) {
      if (path.normalize(id) === GLYPH_MAP) {
        return JSON.stringify(glyphs);
      }
      if (id === STYLESHEET) {
        const whole = readFileSync(inIcons('fonts/MaterialIcons.ttf'));
        const font = await subsetFont(whole, String.fromCodePoint(...Object.values(glyphs)), {targetFormat: 'woff2'});
        return `@font-face {font-family: MaterialIcons-Regular; src: url(data:font/woff2;base64,${font.toString('base64')})}`;
      }
    },
  };
}
