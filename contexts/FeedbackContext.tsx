import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { Tone } from '@/domain/clock/flags';
import { onSignOut } from '@/services/session';
import { useRequired } from './required';

export interface Toast {
  /** A toast replaces the one with its key. Those that answer the person's own action share one. */
  key: string;
  message: string;
  tone: Tone;
  onPress?: () => void;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast(message: string, options?: Partial<Omit<Toast, 'message'>>): void;
  hideToast(key: string): void;
  confirm(question: Question): Promise<boolean>;
}

interface Shown {
  toasts: Toast[];
  question: (Question & { answer(confirmed: boolean): void }) | null;
}

const OWN_ACTION = 'own action';

const FeedbackContext = createContext<Feedback | null>(null);
const ShownContext = createContext<Shown | null>(null);

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [question, setQuestion] = useState<Shown['question']>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      toast(message, options) {
        const added: Toast = { key: OWN_ACTION, message, tone: 'good', ...options };
        setToasts((present) => {
          const others = present.filter(({ key }) => key !== added.key);
          return added.key === OWN_ACTION ? [added, ...others] : [...others, added];
        });
      },
      hideToast: (hidden) => setToasts((present) => present.filter(({ key }) => key !== hidden)),
      confirm: (asked) =>
        new Promise((resolve) => {
          const answer = (confirmed: boolean): void => {
            setQuestion(null);
            resolve(confirmed);
          };
          setQuestion({ ...asked, answer });
        }),
    }),
    [],
  );
  // One person's news is not for whoever has the phone next.
  useEffect(() => onSignOut(() => setToasts((present) => present.filter(({ key }) => key === OWN_ACTION))), []);
  const shown = useMemo(() => ({ toasts, question }), [toasts, question]);
  return (
    <FeedbackContext value={feedback}>
      <ShownContext value={shown}>{children}</ShownContext>
    </FeedbackContext>
  );
}

export const useToast = (): Feedback['toast'] => useRequired(FeedbackContext).toast;
export const useHideToast = (): Feedback['hideToast'] => useRequired(FeedbackContext).hideToast;
export const useConfirm = (): Feedback['confirm'] => useRequired(FeedbackContext).confirm;
/** For the components that draw the toast and the dialog. */
export const useShownFeedback = (): Shown => useRequired(ShownContext);
