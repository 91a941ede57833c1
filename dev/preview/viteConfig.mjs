import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

// The navigation and SVG libraries ship web renderers of their own.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('/node_modules/')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

/** `/inbox` lists the mails; `/inbox/<mail>/<file name>` is an attachment. */
const inboxRoutes = ({ mails }) => ({
  name: 'inbox-routes',
  configureServer(server) {
    server.middlewares.use('/inbox', (request, response) => {
      const [, index, name] = request.url.split('/');
      const file = mails[index]?.attachments?.find(
        ({ filename }) => filename === name,
      );
      const list = mails.map(({ subject, to, text, attachments }) => ({
        subject,
        to: to.text,
        text,
        files: attachments.map(({ filename }) => filename),
      }));
      response.setHeader(
        'Content-Type',
        file?.contentType ?? 'application/json',
      );
      response.end(file?.content ?? JSON.stringify(list));
    });
  },
});

const proxyTo = ({ address }) => ({
  target: address,
  rewrite: path => path.replace(/^\/[^/]+/, ''),
});

export const previewConfig = ({ inbox, relay, fakeRelay }) => ({
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJsFiles, inboxRoutes(inbox)],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions } },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // A browser, unlike a phone, may only call its own origin.
    proxy: { '/relay/': proxyTo(relay), '/relay-fake/': proxyTo(fakeRelay) },
  },
});
