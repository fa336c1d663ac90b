import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { AnnouncementFile } from '@/domain/announcements/announcements';
import { ATTACHMENT_FILES, MAX_ATTACHMENTS, MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import { formatFileSize } from '@/domain/requests/requestText';
import { api, problemOf } from '../../api/client';
import { useDownload } from '../../hooks/useDownload';
import type { FieldBinding } from '../../hooks/useForm';
import { Button, Field } from '../../ui';

export const UPLOADING_KEY = ['announcement files'];

interface FileListProps {
  files: AnnouncementFile[];
  onRemove?(file: AnnouncementFile): void;
}

export function FileList({ files, onRemove }: FileListProps): ReactElement | null {
  const download = useDownload();
  if (files.length === 0) return null;
  return (
    <ul className="announcement-files">
      {files.map((file) => (
        <li key={file.id}>
          <Button
            variant="plain"
            icon={file.mime.startsWith('image/') ? 'image-outline' : 'document-text-outline'}
            busy={download.progress?.fileName === file.name}
            onClick={() => download.start(api.announcements.uploaded, { id: file.id }, file.name)}
          >
            {file.name}
          </Button>
          <span className="muted nowrap">{formatFileSize(file.sizeBytes)}</span>
          {onRemove && (
            <Button variant="plain" icon="close" aria-label={`Remove ${file.name}`} onClick={() => onRemove(file)} />
          )}
        </li>
      ))}
    </ul>
  );
}

function upload(file: File): Promise<AnnouncementFile> {
  const data = new FormData();
  data.append('file', file);
  return api.announcements.upload(undefined, { data, timeout: 0 });
}

/** Sends each file as it is chosen, so that a refusal comes while it is still in mind. */
export function FilesField({ value, onChange, error }: FieldBinding<AnnouncementFile[]>): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const adding = useMutation({
    mutationKey: UPLOADING_KEY,
    async mutationFn(chosen: File[]) {
      const files = [...value];
      const problems: string[] = [];
      for (const file of chosen) {
        try {
          if (files.length === MAX_ATTACHMENTS)
            throw new Error(`An announcement takes at most ${MAX_ATTACHMENTS} files.`);
          files.push(await upload(file));
          onChange([...files]);
        } catch (failure) {
          problems.push(`${file.name}: ${problemOf(failure).message}`);
        }
      }
      return problems.join(' ');
    },
  });
  const remove = (removed: AnnouncementFile): void => onChange(value.filter((file) => file !== removed));
  return (
    <Field
      label="Files"
      hint={`Up to ${MAX_ATTACHMENTS} PDFs, JPEGs or PNGs, of ${MAX_UPLOAD_MB} MB each.`}
      error={adding.data || error}
    >
      {({ id, ...described }) => (
        <div>
          <FileList files={value} onRemove={adding.isPending ? undefined : remove} />
          <input
            id={id}
            ref={input}
            type="file"
            hidden
            multiple
            disabled={adding.isPending}
            accept={ATTACHMENT_FILES.mimes.join()}
            onChange={({ target }) => {
              adding.mutate([...(target.files ?? [])]);
              target.value = '';
            }}
          />
          <Button
            icon="attach"
            busy={adding.isPending}
            aria-describedby={described['aria-describedby']}
            onClick={() => input.current?.click()}
          >
            Add files
          </Button>
        </div>
      )}
    </Field>
  );
}
