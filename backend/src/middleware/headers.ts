import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { API_HEADER } from '@/domain/contract/api';

export const pageHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      'connect-src': ["'self'", 'blob:', 'data:'],
      'font-src': ["'self'", 'data:'],
      'img-src': ["'self'", 'blob:', 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // It would break a trial over plain HTTP, and every address in the pages is relative.
      'upgrade-insecure-requests': null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

/** An API answer is data, never a page, so these few headers do for it all that the pages' dozen would. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader(API_HEADER, '1');
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  response.setHeader('Strict-Transport-Security', 'max-age=31536000');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};
