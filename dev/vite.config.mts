import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The ".web" entries select the browser files that UI libraries ship. The app has none.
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
const moduleTypes = { '.js': 'jsx' } as const;

// onnxruntime-web uses threads only on a cross-origin isolated page.
const headers = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('browser'),
  cacheDir: resolvePath('../node_modules/.vite'),
  assetsInclude: ['**/*.onnx'],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['onnxruntime-web'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  server: { headers },
  preview: { headers },
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: [resolvePath('browser/index.html'), resolvePath('browser/phone.html')],
    },
  },
}));
