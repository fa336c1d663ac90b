import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function RequestsScreen(): ReactElement {
  return <Screen title="Requests">{null}</Screen>;
}
