import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import type { FieldErrors } from '@/domain/contract/api';
import type { EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import { describeFailure } from '@/services/api';
import { saveRequest, type FormFile, type SaveOutcome, type UploadProgress } from '@/services/saveRequest';
import { useDiscardGuard } from './useDiscardGuard';
import { useRefreshRequests } from './useRequests';

const TOASTS: Record<SaveOutcome, string> = {
  saved: 'Draft saved',
  submitted: 'Request submitted',
  'already sent': 'Your earlier try was received, so this request is already submitted',
};

type Action = 'draft' | 'submit';
/** A form's values, in which a choice may still be empty. */
type Unfinished<Input> = { [Name in keyof Input]: Name extends 'category' ? Input[Name] | '' : Input[Name] };

interface Options<Input> {
  draft: EmployeeRequest | undefined;
  initial: Unfinished<Input>;
  /** The rules of `domain/`, for as far as the form is filled in. Every text field is required besides. */
  check(values: Unfinished<Input>): FieldErrors;
  /** What to say when there is no file; null when the request takes none. */
  needsFile?(values: Unfinished<Input>): string | null;
  onSaved(): void;
}

export interface RequestFormState {
  errors: Partial<FieldErrors>;
  /** Why the last save failed, shown beside the buttons. */
  failure: string | null;
  /** Whether a button has been pressed yet. */
  tried: boolean;
  saving: Action | null;
  progress: UploadProgress | null;
  takesFiles: boolean;
  files: FormFile[];
  setFiles(change: (files: FormFile[]) => FormFile[]): void;
  save(action: Action): Promise<void>;
}

export interface RequestForm<Values> extends RequestFormState {
  values: Values;
  set(changes: Partial<Values>): void;
}

const emptyFields = (values: object): FieldErrors =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => typeof value === 'string' && !value.trim())
      .map(([name]) => [name, 'This is required.']),
  );

export function useRequestForm<Input extends RequestInput>(options: Options<Input>): RequestForm<Unfinished<Input>> {
  const { draft, check, needsFile, onSaved } = options;
  const [start] = useState(() => ({
    values: options.initial,
    files: (draft?.attachments ?? []) as FormFile[],
    target: draft ? { draftId: draft.id } : { clientId: randomUUID() },
  }));
  const [values, setValues] = useState(start.values);
  const [files, setFiles] = useState(start.files);
  const [tried, setTried] = useState<Action | null>(null);
  const [refusal, setRefusal] = useState<{ message: string; fields: FieldErrors } | null>(null);
  const [saving, setSaving] = useState<Action | null>(null);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const running = useRef(false);
  const heldFiles = useRef(false);
  const markSaved = useDiscardGuard(values !== start.values || files !== start.files);
  const navigation = useNavigation();
  const refresh = useRefreshRequests();
  const toast = useToast();

  const fileMissing = needsFile?.(values) ?? null;
  const problemsFor = (action: Action | null): FieldErrors => ({
    ...check(values),
    ...(action && emptyFields(values)),
    ...(action === 'submit' && fileMissing && files.length === 0 && { attachments: fileMissing }),
  });

  async function save(action: Action): Promise<void> {
    if (running.current) return;
    setTried(action);
    setRefusal(null);
    if (Object.keys(problemsFor(action)).length > 0) return;
    running.current = true;
    setSaving(action);
    const sent = fileMissing ? files : [];
    heldFiles.current ||= sent.length > 0;
    let uploading: string | undefined;
    try {
      const outcome = await saveRequest({
        target: start.target,
        input: values as Input,
        files: heldFiles.current ? sent : null,
        submit: action === 'submit',
        onProgress(step) {
          uploading = step?.name;
          setProgress(step);
        },
      });
      const refreshed = refresh();
      // The draft may be opened again at once, and must not start from its older copy.
      if (outcome === 'saved') await refreshed;
      toast(TOASTS[outcome]);
      markSaved();
      if (navigation.isFocused()) onSaved();
    } catch (error) {
      const { message, fields } = describeFailure(error);
      setRefusal({
        message,
        fields: uploading ? { attachments: `${uploading} was not uploaded. ${message}` } : fields,
      });
      running.current = false;
      setSaving(null);
      setProgress(null);
      void refresh();
    }
  }

  const errors = { ...refusal?.fields, ...problemsFor(tried) };
  const marked = tried && Object.keys(errors).some((name) => name in values || (name === 'attachments' && fileMissing));
  return {
    ...{ values, errors, saving, progress, files, save },
    failure: marked ? 'Check the marked fields.' : (refusal?.message ?? null),
    tried: tried !== null,
    takesFiles: fileMissing !== null,
    set(changes) {
      setValues((current) => ({ ...current, ...changes }));
      setRefusal(null);
    },
    setFiles(change) {
      setFiles(change);
      setRefusal(null);
    },
  };
}
