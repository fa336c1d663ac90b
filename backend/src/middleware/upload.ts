import type { Request, Response } from 'express';
import multer, { memoryStorage, MulterError } from 'multer';
import type { UploadRule } from '@/domain/contract/route';
import { invalid, Refusal } from '../errors';

export interface Upload {
  /** The name that the sender gave it, which says nothing reliable about its content. */
  name: string;
  bytes: Buffer;
}

function toRefusal(error: unknown, field: string, maxMegabytes: number): Refusal {
  if (!(error instanceof MulterError))
    return new Refusal('malformed', 'The upload is incomplete or malformed. Send it again.');
  if (error.code !== 'LIMIT_FILE_SIZE') return invalid({ [field]: `Send one file, in the form field "${field}".` });
  const message = `The file is larger than ${maxMegabytes} MB.`;
  return new Refusal('too_large', message, { [field]: message });
}

/**
 * Reads the one file of a multipart form into memory, so that a refused upload never touches the disk. The form's
 * other fields land in `request.body`. Undefined when the request carries no file.
 */
function readUpload(
  request: Request,
  response: Response,
  { field, maxMegabytes }: UploadRule,
): Promise<Upload | undefined> {
  const limits = { fileSize: maxMegabytes * 1024 * 1024, files: 1, fields: 10, fieldSize: 4096 };
  const read = multer({ storage: memoryStorage(), limits, defParamCharset: 'utf8' }).single(field);
  return new Promise((resolve, reject) => {
    read(request, response, (error: unknown) => {
      if (error) reject(toRefusal(error, field, maxMegabytes));
      else resolve(request.file && { name: request.file.originalname, bytes: request.file.buffer });
    });
  });
}

/** Reads a route's upload and runs its job with it. */
export async function withUpload(
  request: Request,
  response: Response,
  rule: UploadRule,
  job: (upload: Upload | undefined) => Promise<void>,
): Promise<void> {
  const upload = await readUpload(request, response, rule);
  await job(rule.optional ? upload : required(upload));
}

export function required(upload: Upload | undefined): Upload {
  if (!upload) throw invalid({ file: 'Choose a file, and send it in the form field "file".' });
  if (upload.bytes.length === 0) throw invalid({ file: 'The file is empty.' });
  return upload;
}
