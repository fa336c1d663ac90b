import type { Response } from 'express';
import type { Context } from '../context';
import { codeOf } from '../database/failures';
import { notFound } from '../errors';

/** The type that is sent follows the stored name, whose extension comes from the check of its content. */
export function sendUpload({ settings }: Context, response: Response, storagePath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    response.sendFile(storagePath, { root: settings.uploadsDir, cacheControl: false }, (error) => {
      if (!error || response.headersSent || codeOf(error) === 'ECONNABORTED') resolve();
      else reject(codeOf(error) === 'ENOENT' ? notFound('File') : error);
    });
  });
}
