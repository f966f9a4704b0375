import {transformAsync} from '@babel/core';

const jsxAndWorklets = filter => ({
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform: {
    filter,
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
        ],
      });
      return {code, map};
    },
  },
});

/** Our own files that hold JSX or gestures. */
export const compileApp = () =>
  jsxAndWorklets({
    id: {include: /\.js$/, exclude: [/node_modules/, /^\0/]},
    code: /<[A-Z>]|<\/\w+>|\/>|react-native-(reanimated|gesture-handler)/,
  });

/** Reanimated needs its plugin on the packages that ship worklets, too. */
export const compileLibraries = () =>
  jsxAndWorklets({
    id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet)\/.*\.js$/,
    code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture[.(]/,
  });
