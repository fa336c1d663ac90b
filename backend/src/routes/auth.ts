import type { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { signIn } from '../services/auth/sessions';
import { askForCode, resetPassword } from '../services/auth/signInCodes';
import { emailKey, parse, password } from './fields';

const credentials = z.object({ email: emailKey, password: z.string().min(1).max(1000) });
const codeRequest = z.object({ email: emailKey });
const reset = z.object({
  email: emailKey,
  // People copy a code with the spaces or dash that it was printed with.
  code: z
    .string()
    .min(1)
    .max(40)
    .transform((code) => code.replace(/[\s-]/g, '')),
  password,
});

export function authRoutes(api: Router, context: Context): void {
  api.post('/auth/login', async (request, response) => {
    const input = parse(credentials, request.body);
    response.json({ token: await signIn(context, input.email, input.password) });
  });

  api.post('/auth/reset-code', async (request, response) => {
    response.json(await askForCode(context, parse(codeRequest, request.body).email));
  });

  api.post('/auth/reset', async (request, response) => {
    await resetPassword(context, parse(reset, request.body));
    response.status(204).end();
  });
}
