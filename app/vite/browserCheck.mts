import type {Plugin} from 'vite';
import {en} from './catalogue.mts';

const FILE = 'browser-check.js';
const SENTENCES = {en: en.install.browser};

/** In ES5 and apart from the app, so that it runs where the app cannot even be parsed. */
const SCRIPT = `(function (sentences) {
  function say(cause) {
    var root = document.getElementById('root');
    var words = sentences[(navigator.language || '').slice(0, 2)] || sentences.en;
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
    {tag: 'noscript', attrs: {class: 'cannot-start'}, children: en.install.browser.noScript, injectTo: 'body-prepend'},
    {tag: 'script', attrs: {src: `/${FILE}`}, injectTo: 'body'},
  ],
};
