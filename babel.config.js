const { devDependencies } = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel assumes 7.0.0 and copies its newer helpers into every module.
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
