import type { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { setUpSample } from '../services/company/sampleCompany';
import { checkSetupToken, setUp } from '../services/company/setup';
import { lat, lng, location, newCompany, parse, timezone } from './fields';

const link = z.object({ token: z.string().max(100) });
const ownCompany = newCompany.extend({ ...link.shape, location });
const sampleCompany = link.extend({ timezone, lat: lat.optional(), lng: lng.optional() });

export function setupRoutes(api: Router, context: Context): void {
  const checkLink = (body: unknown): Promise<void> => checkSetupToken(context.store.read, parse(link, body).token);

  api.post('/setup/check', async (request, response) => {
    await checkLink(request.body);
    response.status(204).end();
  });

  api.post('/setup', async (request, response) => {
    await checkLink(request.body);
    response.status(201).json({ token: await setUp(context, parse(ownCompany, request.body)) });
  });

  api.post('/setup/sample', async (request, response) => {
    await checkLink(request.body);
    response.status(201).json({ accounts: await setUpSample(context, parse(sampleCompany, request.body)) });
  });
}
