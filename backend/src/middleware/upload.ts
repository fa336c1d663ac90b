import type { Request, Response } from 'express';
import multer, { memoryStorage, MulterError } from 'multer';
import { invalid, Refusal } from '../errors';

export interface Upload {
  /** The name that the sender gave it, which says nothing reliable about its content. */
  name: string;
  bytes: Buffer;
}

function toRefusal(error: unknown, field: string, maxMegabytes: number): Refusal {
  if (!(error instanceof MulterError)) return new Refusal(400, 'The upload is incomplete or malformed. Send it again.');
  if (error.code !== 'LIMIT_FILE_SIZE') return invalid({ [field]: `Send one file, in the form field "${field}".` });
  const message = `The file is larger than ${maxMegabytes} MB.`;
  return new Refusal(413, message, { [field]: message });
}

/**
 * Reads the one file of a multipart form into memory, so that a refused upload never touches the disk. The form's
 * other fields land in `request.body`. Undefined when the request carries no file.
 */
export function optionalUpload(
  request: Request,
  response: Response,
  maxMegabytes: number,
  field = 'file',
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

export async function requiredUpload(request: Request, response: Response, maxMegabytes: number): Promise<Upload> {
  const upload = await optionalUpload(request, response, maxMegabytes);
  if (!upload) throw invalid({ file: 'Choose a file, and send it in the form field "file".' });
  if (upload.bytes.length === 0) throw invalid({ file: 'The file is empty.' });
  return upload;
}
