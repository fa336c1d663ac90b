import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { ShownRequest } from '@/domain/requests/requests';
import { describeTeamLeave, NO_TEAM_LEAVE } from '@/domain/requests/requestText';
import { AttachmentCard } from './AttachmentCard';
import { RequestButtons } from './RequestButtons';
import { RequestFacts } from './RequestFacts';
import { Timeline } from './Timeline';

export function RequestView({ request }: { request: ShownRequest }): ReactElement {
  const { attachments, teamLeave } = request;
  return (
    <>
      <RequestFacts request={request} />
      {attachments.length > 0 && <SectionTitle>Attachments</SectionTitle>}
      {attachments.map((attachment) => (
        <AttachmentCard key={attachment.id} attachment={attachment} path={`/attachments/${attachment.id}`} />
      ))}
      {teamLeave && (
        <>
          <SectionTitle>Team’s overlapping leave</SectionTitle>
          <Card>
            {teamLeave.length === 0 && <Text muted>{NO_TEAM_LEAVE}</Text>}
            {teamLeave.map((leave) => (
              <IconRow key={leave.id} icon="person-outline" value={describeTeamLeave(leave)} />
            ))}
          </Card>
        </>
      )}
      <SectionTitle>Status</SectionTitle>
      <Timeline request={request} />
      <RequestButtons request={request} />
    </>
  );
}
