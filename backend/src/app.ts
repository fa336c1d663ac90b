import { join } from 'node:path';
import { type Express } from 'express';
import { bareApp } from './bareApp';
import type { ServerContext } from './context';
import { appLinks } from './middleware/appLinks';
import { answerError } from './middleware/errors';
import { pageHeaders } from './middleware/headers';
import { pages } from './middleware/pages';
import { apiRoutes } from './routes';

export function createApp(context: ServerContext): Express {
  const { trustProxy, pagesDir } = context.settings;
  return bareApp()
    .set('trust proxy', trustProxy)
    .use('/api', apiRoutes(context))
    .use(pageHeaders)
    .use(appLinks(context.settings.nativeApp))
    .use('/console', pages(join(pagesDir, 'console')))
    .use(pages(join(pagesDir, 'app')))
    .use(answerError);
}
