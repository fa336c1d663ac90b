import type { ReactElement } from 'react';
import { formatDateTime } from '@/domain/common/format';
import { STATUSES, type ShownRequest } from '@/domain/requests/requests';
import {
  describeStep,
  describeTeamLeave,
  factsOf,
  formatFileSize,
  NO_TEAM_LEAVE,
  titleOf,
} from '@/domain/requests/requestText';
import { api } from '../../api/client';
import { useDownload } from '../../hooks/useDownload';
import { useMe } from '../../hooks/useMe';
import { Button, Chip, Facts } from '../../ui';

export function RequestFacts({ request }: { request: ShownRequest }): ReactElement {
  const { timezone } = useMe().company;
  const download = useDownload();
  const { employee, attachments, teamLeave, timeline } = request;
  const { label, tone } = STATUSES[request.status];
  const files = attachments.map(({ id, name, sizeBytes }) => (
    <Button
      key={id}
      icon="download-outline"
      busy={download.progress?.fileName === name}
      onClick={() => download.start(api.requests.attachment, { id }, name)}
    >
      {name} ({formatFileSize(sizeBytes)})
    </Button>
  ));
  return (
    <div className="request stack">
      <Facts
        facts={{
          Employee: `${employee.fullName} (${employee.employeeNo})`,
          Request: titleOf(request),
          Status: <Chip tone={tone}>{label}</Chip>,
          ...factsOf(request, timezone),
          Attachments: files.length > 0 && <div className="row">{files}</div>,
          "Team's overlapping leave": teamLeave && (teamLeave.map(describeTeamLeave).join('\n') || NO_TEAM_LEAVE),
        }}
      />
      <ol className="request-steps" aria-label="Timeline">
        {timeline.map((step, index) => (
          <li key={index}>
            <strong>{describeStep(step)}</strong> <span className="muted">{formatDateTime(step.at, timezone)}</span>
            {step.note && <p>{step.note}</p>}
          </li>
        ))}
      </ol>
    </div>
  );
}
