import type { ReactElement } from 'react';
import { RequestForm } from '@/components/requests/RequestForm';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { KIND_LABELS } from '@/domain/requests/requests';
import { useKindParam } from '@/hooks/useRequests';

export default function NewRequestScreen(): ReactElement {
  const [kind] = useKindParam();
  return (
    <Screen title={`${KIND_LABELS[kind]} request`} back>
      <ScreenScroll>
        <RequestForm kind={kind} />
      </ScreenScroll>
    </Screen>
  );
}
