import type {Plugin} from 'vite';
import {en, translations} from './catalogue.mts';

const FILE = 'browser-check.js';
const ALL = [{tag: 'en', words: en}, ...translations];
const SENTENCES = Object.fromEntries(
  ALL.map(({tag, words: {install}}) => [tag.replace(/-.*/, ''), {...install.browser, noScript: undefined}]),
);
/** With no script, nothing can choose a language. */
const NO_SCRIPT = ALL.map(({tag, words}) => ({
  tag: 'p',
  attrs: {lang: tag, dir: 'auto'},
  children: words.install.browser.noScript,
}));

/** In ES5 and apart from the app, so that it runs where the app cannot even be parsed. */
const SCRIPT = `(function (sentences) {
  function say(cause) {
    var root = document.getElementById('root');
    var words = sentences[(navigator.language || '').split('-')[0]] || sentences.en;
    if (!root.firstChild) {
      var sentence = root.appendChild(document.createElement('p'));
      sentence.className = 'cannot-start';
      sentence.dir = 'auto';
      sentence.textContent = words[cause];
    }
  }
  addEventListener('error', function () { say('tooOld'); });
  if (window.isSecureContext === false) { say('insecure'); }
  else if (!navigator.locks || !window.indexedDB || ![].toSorted) { say('tooOld'); }
})(${JSON.stringify(SENTENCES)});`;

/** A browser that cannot run the app gets a sentence in place of a blank page. */
export const browserCheck: Plugin = {
  name: 'browser-check',
  generateBundle() {
    this.emitFile({type: 'asset', fileName: FILE, source: SCRIPT});
  },
  transformIndexHtml: () => [
    {tag: 'noscript', attrs: {class: 'cannot-start'}, children: NO_SCRIPT, injectTo: 'body-prepend'},
    {tag: 'script', attrs: {src: `/${FILE}`}, injectTo: 'body'},
  ],
};
