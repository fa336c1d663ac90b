import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { jsonText } from './replies';
import type { Handlers } from './serve';

export const systemRoutes = (context: Context): Handlers<'system'> => ({
  async health() {
    await context.store.read.selectFrom('companies').select('id').limit(1).execute();
    return { status: 'ok' };
  },
  openApi: async () => jsonText(await readFile(join(context.settings.pagesDir, 'openapi/openapi.json'), 'utf8')),
});
