import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { EmployeeRequest } from '@/domain/requests/requests';
import { RequestFacts } from './RequestFacts';

/** Takes the place of a form's buttons when an earlier try turns out to have been submitted. */
export function EarlierSubmission({ request }: { request: EmployeeRequest }): ReactElement {
  const files = request.attachments.map(({ name }) => name).join('\n');
  const remedy = request.status === 'pending' ? ' To change it, cancel it and make a new one.' : '';
  return (
    <>
      <Banner
        tone="warning"
        title="This request is already submitted"
        message={`An earlier try was received, with what is shown below. Any change since then is not saved.${remedy}`}
      />
      <RequestFacts request={request} more={files ? { Attachments: files } : undefined} />
      <Button label="Open the request" onPress={() => router.dismissTo(`/requests/${request.id}`)} />
    </>
  );
}
