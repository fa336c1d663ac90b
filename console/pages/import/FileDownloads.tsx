import type { ReactElement } from 'react';
import type { Call } from '@/domain/contract/client';
import { useDownload } from '../../hooks/useDownload';
import { Button, ProgressBar } from '../../ui';

interface FileDownloadsProps<Input> {
  /** A route that takes a `format`. */
  call: Call<Input, unknown>;
  input: NoInfer<Input>;
  /** Without its extension. */
  fileName: string;
  /** The words before the format on each button. */
  label: string;
}

/** One table, offered as XLSX and as CSV. */
export function FileDownloads<Input>({ call, input, fileName, label }: FileDownloadsProps<Input>): ReactElement {
  const { start, progress } = useDownload();
  return (
    <div className="stack">
      <div className="row">
        {['xlsx', 'csv'].map((format) => (
          <Button
            key={format}
            icon="download-outline"
            busy={progress?.fileName.endsWith(format)}
            disabled={progress !== null && !progress.fileName.endsWith(format)}
            onClick={() => start(call, { ...input, format }, `${fileName}.${format}`)}
          >
            {label} {format.toUpperCase()}
          </Button>
        ))}
      </div>
      {progress && <ProgressBar label={`Preparing ${progress.fileName}: ${(progress.bytes / 1e6).toFixed(1)} MB`} />}
    </div>
  );
}
