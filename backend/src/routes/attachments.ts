import type { Router } from 'express';
import { z } from 'zod';
import { MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import type { Context } from '../context';
import { actorOf } from '../middleware/session';
import { requiredUpload } from '../middleware/upload';
import { addAttachment, readableAttachment, removeAttachment } from '../services/requests/attachments';
import { id, parse } from './fields';
import { sendUpload } from './sendUpload';

const form = z.object({ requestId: id, clientId: id.optional() });

export function attachmentRoutes(api: Router, context: Context): void {
  api.post('/attachments', async (request, response) => {
    const upload = await requiredUpload(request, response, MAX_UPLOAD_MB);
    const fields = { ...parse(form, request.body), ...upload };
    const { attachment, repeated } = await addAttachment(context, actorOf(response), fields);
    response.status(repeated ? 200 : 201).json(attachment);
  });

  api.get('/attachments/:id', async (request, response) => {
    const { name, storagePath } = await readableAttachment(context.store.read, actorOf(response), request.params.id);
    await sendUpload(context, response.attachment(name), storagePath);
  });

  api.delete('/attachments/:id', async (request, response) => {
    response.json(await removeAttachment(context, actorOf(response), request.params.id));
  });
}
