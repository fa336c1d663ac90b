import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // The server's content security policy allows no data: fonts.
  build: { emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
});
