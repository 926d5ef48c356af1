import { defineConfig } from 'vite';

export default defineConfig({
  // This workspace installs react-native-web under the name react-native. Deduplication makes the
  // screens in apps/mobile use that renderer here.
  resolve: { dedupe: ['react-native'] },
  server: {
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT || 3000}`,
        rewrite: (path) => path.slice('/api'.length),
      },
    },
  },
});
