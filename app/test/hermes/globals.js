// What the app's newer Hermes or React Native has, and this engine lacks.
import nth from 'lodash/nth';

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return nth(this, index);
  },
});
// Joi names the last two as it loads, and uses them only for addresses.
Object.assign(globalThis, {self: globalThis, TextEncoder: class {}, URL: class {}});
