import { join } from 'node:path';
import express, { type Express } from 'express';
import type { Context } from './context';
import { answerError } from './middleware/errors';
import { pageHeaders } from './middleware/headers';
import { pages } from './middleware/pages';
import { apiRoutes } from './routes';

export function createApp(context: Context): Express {
  const { trustProxy, pagesDir } = context.settings;
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustProxy)
    .use('/api', apiRoutes(context))
    .use(pageHeaders)
    .use('/console', pages(join(pagesDir, 'console')))
    .use(pages(join(pagesDir, 'app')))
    .use(answerError);
}
