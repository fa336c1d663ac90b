import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../ui/Icon';

export function Detail({ icon, label, value }: { icon: IconName; label?: string; value: string | null }): ReactElement {
  return (
    <div className="detail">
      <Icon name={icon} />
      <div className="prose">
        {label && <small>{label}</small>}
        {value}
      </div>
    </div>
  );
}
