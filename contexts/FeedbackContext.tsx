import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { Tone } from '@/domain/clock/flags';
import { useRequired } from './required';

export interface Toast {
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
  confirm(question: Question): Promise<boolean>;
}

interface Shown {
  toast: Toast | null;
  hideToast(): void;
  question: (Question & { answer(confirmed: boolean): void }) | null;
}

const FeedbackContext = createContext<Feedback | null>(null);
const ShownContext = createContext<Shown | null>(null);

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [question, setQuestion] = useState<Shown['question']>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      toast: (message, options) => setToast({ message, tone: 'good', ...options }),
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
  const shown = useMemo(() => ({ toast, question, hideToast: () => setToast(null) }), [toast, question]);
  return (
    <FeedbackContext value={feedback}>
      <ShownContext value={shown}>{children}</ShownContext>
    </FeedbackContext>
  );
}

export const useToast = (): Feedback['toast'] => useRequired(FeedbackContext).toast;
export const useConfirm = (): Feedback['confirm'] => useRequired(FeedbackContext).confirm;
/** For the components that draw the toast and the dialog. */
export const useShownFeedback = (): Shown => useRequired(ShownContext);
