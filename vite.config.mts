import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } })],
  server: { host: '127.0.0.1', watch: { ignored: ['**/{android,ios,dist,screenshots,test-results}/**'] } },
  optimizeDeps: { entries: ['index.html'], include: ['react-native-worklets'] },
});
