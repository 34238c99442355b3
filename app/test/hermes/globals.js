// What the app's newer Hermes or React Native has, and this engine lacks.
import nth from 'lodash/nth';

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return nth(this, index);
  },
});
class TextEncoder {
  encode = text => Uint8Array.from(unescape(encodeURIComponent(text)).split(''), byte => byte.charCodeAt(0));
}
// Joi names URL as it loads, and uses it only for addresses.
Object.assign(globalThis, {self: globalThis, TextEncoder, URL: class {}});
