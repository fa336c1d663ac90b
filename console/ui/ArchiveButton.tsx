import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { ConfirmDialog } from './Dialog';

interface Props {
  update(changes: { id: string; archived: boolean }): Promise<unknown>;
  record: { id: string; name: string; archived: boolean };
  /** What archiving changes. */
  effect: string;
  /** Shown under the effect. */
  children?: ReactNode;
}

/** Archives a record after asking, or restores it. */
export function ArchiveButton({ update, record, effect, children }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const save = (archived: boolean): Promise<unknown> => update({ id: record.id, archived });
  const restore = useAction(() => save(false), 'Restored');
  const verb = record.archived ? 'Restore' : 'Archive';
  return (
    <>
      <Button
        variant="plain"
        aria-label={`${verb} ${record.name}`}
        busy={restore.isPending}
        onClick={() => (record.archived ? restore.mutate() : setAsking(true))}
      >
        {verb}
      </Button>
      {asking && (
        <ConfirmDialog
          title={`Archive ${record.name}?`}
          confirmLabel="Archive"
          danger
          success="Archived"
          onConfirm={() => save(true)}
          onClose={() => setAsking(false)}
        >
          <p>{effect}</p>
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
