import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { SAMPLE_ADMIN_EMAIL } from '@/domain/company/setup';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { Button, Notice } from '../../ui';
import './setup.css';

/** Leads the sample company's administrator to setting up a real one. */
export function SampleNotice(): ReactElement | null {
  const navigate = useNavigate();
  const leave = useAction(async () => navigate(`/setup#token=${(await api.setup.leaveSample()).token}&after=sample`));
  if (useMe().employee.email !== SAMPLE_ADMIN_EMAIL) return null;
  return (
    <div className="sample-notice">
      <Notice>This is the sample company. Nothing that you enter here is carried over.</Notice>
      <Button variant="primary" busy={leave.isPending} onClick={() => leave.mutate()}>
        Set up my company
      </Button>
    </div>
  );
}
