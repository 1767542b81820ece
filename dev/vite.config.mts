import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.js',
  '.mjs',
  '.json',
];
const apiUrl = process.env.API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  clearScreen: false,
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'phone.html'].map(page => `${import.meta.dirname}/${page}`),
    },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    proxy: { '/api': { target: apiUrl, ws: true, rewrite: path => path.replace(/^\/api/, '') } },
  },
}));
