import { rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import type { UploadRule } from '@/domain/contract/route';
import { invalid, Refusal, TooOften } from '../errors';
import { unfinishedName, type Upload } from '../services/common/files';
import { actorOf } from './session';

export type { Upload };

const MAX_UPLOADS_PER_PERSON = 10;
const RETRY_AFTER_MS = 5000;
const MAX_FIELDS = 20;
const MAX_FIELD_KB = 64;

/** No route takes a nested name, and the parser would build `a[4294967294]` as an array of that length. */
const FORM_LIMITS = {
  files: 1,
  fields: MAX_FIELDS,
  parts: MAX_FIELDS + 2,
  fieldSize: MAX_FIELD_KB * 1024,
  fieldNameSize: 100,
  fieldNestingDepth: 0,
};

function explain(error: unknown, { field, maxMegabytes }: UploadRule): unknown {
  // The disk failed, not the sender.
  if (error instanceof Error && 'syscall' in error) return error;
  if (!(error instanceof MulterError)) {
    return new Refusal('malformed', 'The upload is incomplete or malformed. Send it again.');
  }
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `The file is larger than ${maxMegabytes} MB.`;
    return new Refusal('too_large', message, { [field]: message });
  }
  return ['LIMIT_FILE_COUNT', 'LIMIT_UNEXPECTED_FILE'].includes(error.code)
    ? invalid({ [field]: `Send one file, in the form field "${field}".` })
    : invalid({
        body: `A form takes up to ${MAX_FIELDS} fields of ${MAX_FIELD_KB} kB, with short names and no brackets.`,
      });
}

/** React Native percent-encodes a file's name, and browsers do not. */
function nameAsTyped(sent: string): string {
  const decoded = new URLSearchParams(`name=${sent}`).get('name') ?? sent;
  return encodeURIComponent(decoded) === sent ? decoded : sent;
}

/**
 * Writes the one file of a multipart form to disk as it arrives, so that neither large files nor slow senders take up
 * memory. The form's other fields land in `request.body`. Undefined when the request carries no file.
 */
function readUpload(request: Request, response: Response, rule: UploadRule, path: string): Promise<Upload | undefined> {
  const storage = diskStorage({
    destination: (_request, _file, done) => done(null, dirname(path)),
    filename: (_request, _file, done) => done(null, basename(path)),
  });
  const limits = { ...FORM_LIMITS, fileSize: rule.maxMegabytes * 1024 * 1024 };
  const read = multer({ storage, limits, defParamCharset: 'utf8' }).single(rule.field);
  return new Promise((resolve, reject) => {
    read(request, response, (error: unknown) => {
      const { file } = request;
      if (error) reject(explain(error, rule));
      else resolve(file && { name: nameAsTyped(file.originalname), path, sizeBytes: file.size });
    });
  });
}

/** By employee. People share no limit, so nobody's uploads can keep another's out. */
const underWay = new Map<string, number>();

function countUpload(employeeId: string, change: 1 | -1): number {
  const count = (underWay.get(employeeId) ?? 0) + change;
  if (count > 0) underWay.set(employeeId, count);
  else underWay.delete(employeeId);
  return count;
}

/** Reads a route's upload and runs its job with it. The file is then removed, unless the job has stored it. */
export async function withUpload(
  request: Request,
  response: Response,
  rule: UploadRule,
  job: (upload: Upload | undefined) => Promise<void>,
): Promise<void> {
  // The parser would wait for ever on a sender who has already gone.
  if (response.closed) return;
  const { id } = actorOf(response);
  const path = join(request.app.locals.uploadsDir as string, unfinishedName());
  try {
    if (countUpload(id, 1) > MAX_UPLOADS_PER_PERSON) {
      throw new TooOften(`Send at most ${MAX_UPLOADS_PER_PERSON} files at a time.`, RETRY_AFTER_MS);
    }
    const upload = await readUpload(request, response, rule, path);
    await job(rule.optional ? upload : required(upload));
  } finally {
    countUpload(id, -1);
    await rm(path, { force: true });
  }
}

export function required(upload: Upload | undefined): Upload {
  if (!upload) throw invalid({ file: 'Choose a file, and send it in the form field "file".' });
  if (upload.sizeBytes === 0) throw invalid({ file: 'The file is empty.' });
  return upload;
}
