import type { ReactElement } from 'react';
import { useDownload } from '../../hooks/useDownload';
import type { Params } from '../../hooks/useResource';
import { Button, ProgressBar } from '../../ui';

interface FileDownloadsProps {
  path: string;
  params?: Params;
  /** Without its extension. */
  fileName: string;
  /** The words before the format on each button. */
  label: string;
}

/** One table, offered as XLSX and as CSV. */
export function FileDownloads({ path, params, fileName, label }: FileDownloadsProps): ReactElement {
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
            onClick={() => start(path, `${fileName}.${format}`, { ...params, format })}
          >
            {label} {format.toUpperCase()}
          </Button>
        ))}
      </div>
      {progress && <ProgressBar label={`Preparing ${progress.fileName}: ${(progress.bytes / 1e6).toFixed(1)} MB`} />}
    </div>
  );
}
