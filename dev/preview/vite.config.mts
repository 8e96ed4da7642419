import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// The libraries' own web builds. src/ has no such files.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const USES_WORKLETS = /['"]worklet['"]|useAnimatedStyle|useDerivedValue/;
const GLOBALS = {__DEV__: 'true', global: 'globalThis'};

/** Reanimated and the swipeable rows need this Babel plugin in a browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (
      id.includes('/.vite/') ||
      !/\.[jt]sx?$/.test(id) ||
      !USES_WORKLETS.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: ['react-native-worklets/plugin'],
      sourceMaps: true,
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: GLOBALS,
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      plugins: [workletsPlugin],
    },
  },
});
