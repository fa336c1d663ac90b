import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { storageCheck } from '../services/operations/storeState';
import { jsonText } from './replies';
import type { Handlers } from './serve';

export function systemRoutes(context: Context): Handlers<'system'> {
  const checkStorage = storageCheck(context);
  return {
    async health() {
      await checkStorage();
      return { status: 'ok' };
    },
    openApi: async () => jsonText(await readFile(join(context.settings.pagesDir, 'openapi/openapi.json'), 'utf8')),
  };
}
