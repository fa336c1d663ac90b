import { resolve } from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';

/** Serves a built single-page app: its files, and its page for every other path. */
export function pages(dir: string): Router {
  const root = resolve(dir);
  return Router()
    .use(
      staticFiles(root, {
        index: false,
        serveStatic: {
          redirect: false,
          setHeaders(response, path) {
            // Both bundlers put a hash of the content in these names.
            const hashed = /[/\\](assets|_expo)[/\\]/.test(path.slice(root.length));
            response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
          },
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) => response.set('Cache-Control', 'no-cache').sendFile('index.html', { root }));
}
