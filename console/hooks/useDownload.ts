import { useState } from 'react';
import type { Call } from '@/domain/contract/client';
import { problemOf } from '../api/client';
import { toast } from '../ui/Toasts';

export interface Download {
  start<Input>(call: Call<Input, unknown>, input: NoInfer<Input>, fileName: string): Promise<void>;
  /** Null while idle. `fraction` is undefined when the server does not know the size beforehand. */
  progress: { fileName: string; bytes: number; fraction?: number } | null;
}

/** Long enough for any browser to have begun saving. */
const KEEP_FILE_MS = 60_000;

/** Fetches a file under the session and hands it to the browser only once it is whole. */
export function useDownload(): Download {
  const [progress, setProgress] = useState<Download['progress']>(null);

  async function start<Input>(call: Call<Input, unknown>, input: NoInfer<Input>, fileName: string): Promise<void> {
    setProgress({ fileName, bytes: 0 });
    try {
      const data = await call(input, {
        responseType: 'blob',
        timeout: 0,
        onDownloadProgress: (event) =>
          setProgress((running) => running && { fileName, bytes: event.loaded, fraction: event.progress }),
      });
      const href = URL.createObjectURL(data as Blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_FILE_MS);
    } catch (error) {
      toast(problemOf(error).message, 'bad');
    }
    setProgress(null);
  }

  return { start, progress };
}
