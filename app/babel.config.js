module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles import() itself, and Jest's CommonJS loader cannot.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
