import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_IMPORT_MB, type ImportOptions, type ImportResult } from '@/domain/import/employeeFile';
import { api, problemOf, type Problem } from '../../api/client';

/** What HR has said about how to read the file. */
export type Answers = Omit<ImportOptions, 'preview'>;

interface Attempt extends ImportOptions {
  file: File;
}

export interface Import {
  fileName: string | undefined;
  answers: Answers;
  /** Null while idle. `sent` is the share of the file that has been uploaded. */
  progress: { storing: boolean; sent: number } | null;
  result: ImportResult | undefined;
  problem: Problem | null;
  choose(file: File): void;
  answer(answers: Answers): void;
  confirm(): void;
  retry(): void;
}

const copies = new WeakMap<File, Promise<ArrayBuffer>>();

/** Read once, so that what is stored is what the preview showed, even if the file has been edited since. */
async function formWith(file: File): Promise<FormData> {
  if (file.size > MAX_IMPORT_MB * 1024 * 1024) throw new Error(`The file is larger than ${MAX_IMPORT_MB} MB.`);
  const bytes = copies.get(file) ?? file.arrayBuffer();
  copies.set(file, bytes);
  const form = new FormData();
  form.append('file', new Blob([await bytes]), file.name);
  return form;
}

/** Each choice of a file or an answer previews the import; only `confirm` stores it. */
export function useImport(): Import {
  const [sent, setSent] = useState(0);
  const { mutate, variables, data, error, isPending } = useMutation({
    async mutationFn({ file, ...params }: Attempt) {
      setSent(0);
      return api.staffFile.import(params, {
        data: await formWith(file),
        timeout: 0,
        onUploadProgress: (event) => setSent(event.progress ?? 0),
      });
    },
  });
  const again = (changes: ImportOptions): void => variables && mutate({ ...variables, ...changes });
  return {
    fileName: variables?.file.name,
    answers: variables ?? {},
    progress: isPending ? { storing: !variables.preview, sent } : null,
    result: data,
    problem: error && problemOf(error),
    choose: (file) => mutate({ file, preview: true }),
    answer: (answers) => again({ ...answers, preview: true }),
    confirm: () => again({ preview: false }),
    retry: () => again({}),
  };
}
