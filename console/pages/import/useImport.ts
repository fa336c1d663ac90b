import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  byHeading,
  MAX_IMPORT_MB,
  type FileLayout,
  type ImportOptions,
  type ImportResult,
} from '@/domain/import/employeeFile';
import { api, problemOf, type Problem } from '../../api/client';

/** What HR has said about how to read the file. */
export type Answers = Omit<ImportOptions, 'preview' | 'samePeople'>;

interface Attempt extends ImportOptions {
  file: File;
  /** Tells one choice of a file from the next. */
  turn: number;
}

export interface Import {
  fileName: string | undefined;
  answers: Answers;
  /** Null while idle. `sent` is the share of the file that has been uploaded. */
  progress: { storing: boolean; sent: number } | null;
  result: ImportResult | undefined;
  problem: Problem | null;
  /** The file's headings, while HR matches them. */
  matching: UseQueryResult<FileLayout> | null;
  choose(file: File): void;
  match(): void;
  answer(answers: Answers): void;
  confirm(samePeople: string[]): void;
  retry(): void;
}

const copies = new WeakMap<File, Promise<ArrayBuffer>>();

/** Read once, so that what is stored is what the preview showed, even if the file has been edited since. */
async function formWith({ file, columns, values, samePeople }: Attempt): Promise<FormData> {
  if (file.size > MAX_IMPORT_MB * 1024 * 1024) throw new Error(`The file is larger than ${MAX_IMPORT_MB} MB.`);
  const bytes = copies.get(file) ?? file.arrayBuffer();
  copies.set(file, bytes);
  const form = new FormData();
  // These can be too long for an address.
  if (columns) form.append('columns', byHeading(columns));
  if (values) form.append('values', byHeading(values));
  if (samePeople) form.append('samePeople', JSON.stringify(samePeople));
  form.append('file', new Blob([await bytes]), file.name);
  return form;
}

/** Each choice of a file or an answer previews the import; only `confirm` stores it. */
export function useImport(): Import {
  const [sent, setSent] = useState(0);
  const [wantsMatching, setWantsMatching] = useState(false);
  const { mutate, variables, data, error, isPending } = useMutation({
    onMutate() {
      setSent(0);
      setWantsMatching(false);
    },
    async mutationFn(attempt: Attempt) {
      const { preview, dateOrder, encoding } = attempt;
      return api.staffFile.import(
        { preview, dateOrder, encoding },
        { data: await formWith(attempt), timeout: 0, onUploadProgress: (event) => setSent(event.progress ?? 0) },
      );
    },
  });
  const problem = error && problemOf(error);
  const isMatching = wantsMatching || problem?.code === 'unmatched_columns';
  const layout = useQuery({
    queryKey: ['file layout', variables?.turn, variables?.encoding],
    queryFn: async () =>
      api.staffFile.layout(
        { encoding: variables?.encoding },
        { data: variables && (await formWith(variables)), timeout: 0 },
      ),
    enabled: isMatching,
    staleTime: 'static',
    gcTime: 0,
  });
  const again = (changes: ImportOptions): void => variables && mutate({ ...variables, ...changes });
  return {
    fileName: variables?.file.name,
    answers: variables ?? {},
    progress: isPending ? { storing: !variables.preview, sent } : null,
    result: data,
    problem,
    matching: isMatching ? layout : null,
    choose: (file) => mutate({ file, turn: (variables?.turn ?? 0) + 1, preview: true }),
    match: () => setWantsMatching(true),
    answer: (answers) => again({ ...answers, preview: true }),
    confirm: (samePeople) => again({ samePeople, preview: false }),
    // After a failed save, the staff may not be what the preview showed.
    retry: () => again({ preview: true }),
  };
}
