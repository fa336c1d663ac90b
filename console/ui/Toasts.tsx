import { useEffect, useState, type ReactElement } from 'react';
import type { Tone } from '@/domain/clock/flags';
import { Notice } from './Feedback';

interface Toast {
  message: string;
  tone: Tone;
}

const SHOWN_MS = 4000;
const ERROR_SHOWN_MS = 10_000;
let show: ((toast: Toast) => void) | undefined;

export function toast(message: string, tone: Tone = 'good'): void {
  show?.({ message, tone });
}

export function Toasts(): ReactElement {
  const [current, setCurrent] = useState<Toast>();
  useEffect(() => {
    show = setCurrent;
    const timer = setTimeout(() => setCurrent(undefined), current?.tone === 'bad' ? ERROR_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <div role="status">
      {current && (
        // As a popover it is drawn above an open dialog.
        <div key={current.message} className="toast" popover="manual" ref={(element) => element?.showPopover()}>
          <Notice tone={current.tone}>{current.message}</Notice>
        </div>
      )}
    </div>
  );
}
