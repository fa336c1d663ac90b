import type { Router } from 'express';
import { z } from 'zod';
import { MAX_LENGTH } from '@/domain/common/limits';
import { phoneProblem } from '@/domain/profile/phoneNumber';
import { MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import type { Context } from '../context';
import { invalid } from '../errors';
import { actorOf, companyIdOf } from '../middleware/session';
import { optionalUpload } from '../middleware/upload';
import { describeMe } from '../services/profile/me';
import { findPhoto, updateProfile } from '../services/profile/profile';
import { parse, textOrNull } from './fields';
import { sendUpload } from './sendUpload';

const changes = z.object({
  phone: textOrNull(MAX_LENGTH.phone).optional(),
  photo: z.never('Send the photo as a file in a multipart form.').optional(),
});

export function profileRoutes(api: Router, context: Context): void {
  api.put('/me', async (request, response) => {
    const photo = await optionalUpload(request, response, MAX_UPLOAD_MB, 'photo');
    const { phone } = parse(changes, request.body);
    const problem = phoneProblem(phone ?? '');
    if (problem) throw invalid({ phone: problem });
    await updateProfile(context, actorOf(response), { phone, photo: photo?.bytes });
    response.json(await describeMe(context, actorOf(response)));
  });

  api.get('/photos/:name', async (request, response) => {
    await sendUpload(
      context,
      response,
      await findPhoto(context.store.read, companyIdOf(response), request.params.name),
    );
  });
}
