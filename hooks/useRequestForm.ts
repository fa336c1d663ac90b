import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { FieldErrors } from '@/domain/contract/api';
import type { EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import { describeFailure } from '@/services/api';
import { isAsSent, type FormFile, type UploadProgress } from '@/services/saveRequest';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaveRequest } from './useRequests';

const MAY_HAVE_ARRIVED = ' If it did arrive, trying again makes no second request.';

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
  save(action: Action): void;
  /** The request as an earlier try submitted it, when that is not what the form holds. */
  earlier: EmployeeRequest | null;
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
    target: draft ? { id: draft.id } : { clientId: randomUUID() },
    uploaded: new Set<string>(),
  }));
  const [values, setValues] = useState(start.values);
  const [files, setFiles] = useState(start.files);
  const [tried, setTried] = useState<Action | null>(null);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [earlier, setEarlier] = useState<EmployeeRequest | null>(null);
  const { mutate, reset, error, isPending, isSuccess } = useSaveRequest();
  const markSaved = useDiscardGuard(values !== start.values || files !== start.files);
  const navigation = useNavigation();

  const fileMissing = needsFile?.(values) ?? null;
  const problemsFor = (action: Action | null): FieldErrors => ({
    ...check(values),
    ...(action && emptyFields(values)),
    ...(action === 'submit' && fileMissing && files.length === 0 && { attachments: fileMissing }),
  });

  function save(action: Action): void {
    if (isSuccess) return;
    setTried(action);
    if (Object.keys(problemsFor(action)).length > 0) return;
    const { target, uploaded } = start;
    const content = { input: values as Input, files: fileMissing ? files : [], submit: action === 'submit' };
    mutate(
      { ...content, target, uploaded, onProgress: setProgress },
      {
        onSuccess(stored, sent) {
          markSaved();
          if (!isAsSent(stored, sent)) setEarlier(stored);
          else if (navigation.isFocused()) onSaved();
        },
      },
    );
  }

  const refusal = error && describeFailure(error);
  const refused =
    refusal && progress ? { attachments: `${progress.name} was not uploaded. ${refusal.message}` } : refusal?.fields;
  const errors = { ...refused, ...problemsFor(tried) };
  const marked = tried && Object.keys(errors).some((name) => name in values || (name === 'attachments' && fileMissing));
  return {
    ...{ values, errors, files, save, earlier },
    saving: isPending || isSuccess ? tried : null,
    progress: isPending ? progress : null,
    failure: marked
      ? 'Check the marked fields.'
      : refusal && `${refusal.message}${refusal.offline ? MAY_HAVE_ARRIVED : ''}`,
    tried: tried !== null,
    takesFiles: fileMissing !== null,
    set(changes) {
      setValues((current) => ({ ...current, ...changes }));
      if (error) reset();
    },
    setFiles(change) {
      setFiles(change);
      if (error) reset();
    },
  };
}
