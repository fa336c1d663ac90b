import type { Router } from 'express';
import type { Context } from '../context';
import { actorOf } from '../middleware/session';
import { describeMe } from '../services/profile/me';
import { signOut } from '../services/auth/sessions';

export function meRoutes(api: Router, context: Context): void {
  api.get('/me', async (_request, response) => {
    response.json(await describeMe(context, actorOf(response)));
  });

  api.post('/auth/logout', async (_request, response) => {
    await signOut(context, actorOf(response));
    response.status(204).end();
  });
}
