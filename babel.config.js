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
        plugins: ['react-native-worklets/plugin'],
      };
