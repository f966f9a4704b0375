module.exports = api =>
  api.env('test')
    ? {
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        ],
      }
    : {
        presets: ['module:@react-native/babel-preset'],
        plugins: [
          // zod uses `export * as`, which React Native's preset does not compile.
          '@babel/plugin-transform-export-namespace-from',
          'react-native-worklets/plugin',
        ],
      };
