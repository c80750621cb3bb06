import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } })],
  server: { host: '127.0.0.1', watch: { ignored: ['**/{android,ios,dist,screenshots,test-results}/**'] } },
  optimizeDeps: {
    entries: ['index.html'],
    include: ['react/jsx-runtime', 'react-native-worklets'],
    // Pre-bundling skips the worklets Babel plugin, which this library's animations need.
    exclude: ['react-native-zoom-toolkit'],
  },
});
