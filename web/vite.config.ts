import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    // The content security policy allows no `data:` fonts.
    assetsInlineLimit: 0,
    // MapLibre is a chunk of its own, which loads after the page's text.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      input: {
        console: path.join(import.meta.dirname, 'console.html'),
        'shared-trip': path.join(import.meta.dirname, 'shared-trip.html'),
      },
    },
  },
});
