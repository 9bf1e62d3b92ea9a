import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: __dirname,
  cacheDir: '../../node_modules/.vite/preview',
  plugins: [react()],
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env.CORSIA_PORT_OFFSET': JSON.stringify(
      process.env.CORSIA_PORT_OFFSET ?? '0',
    ),
  },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@': resolve(__dirname, '../../src'),
    },
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [resolve(__dirname, 'index.html'), resolve(__dirname, 'app.html')],
      moduleTypes,
    },
  },
});
