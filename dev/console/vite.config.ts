import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: __dirname,
  cacheDir: '../../node_modules/.vite/console',
  plugins: [react()],
  define: {
    'process.env.CORSIA_PORT_OFFSET': JSON.stringify(
      process.env.CORSIA_PORT_OFFSET ?? '0',
    ),
  },
  build: { minify: false, reportCompressedSize: false },
});
