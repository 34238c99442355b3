/** The app's folders, as react-native-blob-util shows them. */
const stored = new Map();

const fs = {
  dirs: {CacheDir: '/cache'},
  mkdir: async () => {},
  writeFile: async (path, text) => void stored.set(path, text),
  readFile: async (path, encoding) => Buffer.from(stored.get(path)).toString(encoding),
  async unlink(path) {
    const found = [...stored.keys()].filter(key => key === path || key.startsWith(`${path}/`));
    found.forEach(key => stored.delete(key));
    return found.length > 0 || Promise.reject(new Error('No such file'));
  },
};

module.exports = {fs, stored};
