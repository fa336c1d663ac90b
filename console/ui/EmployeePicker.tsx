import { keepPreviousData } from '@tanstack/react-query';
import { useId, useState, type KeyboardEvent, type ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import { foldText } from '@/domain/common/search';
import type { PersonRef } from '@/domain/people/people';
import { api, problemOf } from '../api/client';
import { useDebounced } from '../hooks/useDebounced';
import type { FieldBinding } from '../hooks/useForm';
import { useResource } from '../hooks/useResource';
import { Button } from './Button';
import { Field, type Labelled } from './Fields';

const MATCHES_SHOWN = 6;

type Props = Labelled & FieldBinding<PersonRef | null> & { includeInactive?: boolean; excludeId?: string };

/** A combobox that searches on the server, so a company's size does not matter. */
export function EmployeePicker(props: Props): ReactElement {
  const { label, name, value, onChange, error, includeInactive, excludeId } = props;
  const listId = useId();
  /** Null while the field shows the person who is chosen. */
  const [typed, setTyped] = useState<string | null>(null);
  const [active, setActive] = useState(0);
  const [focused, setFocused] = useState(false);
  const open = focused && typed !== null;
  const search = useDebounced(typed ?? '');
  const query = useResource(
    api.people.list,
    { search, status: includeInactive ? undefined : 'active', limit: MATCHES_SHOWN },
    { enabled: open, placeholderData: keepPreviousData },
  );
  const matches = query.data?.items.filter(({ id }) => id !== excludeId) ?? [];
  const upToDate = query.isSuccess && !query.isPlaceholderData && (search ?? '') === typed?.trim();

  function choose(person: PersonRef | null): void {
    onChange(person && { id: person.id, fullName: person.fullName });
    setTyped(null);
  }

  /** Text that names one person in full is as good as picking them. Any other stays, and stops the form. */
  function onBlur(): void {
    setFocused(false);
    const text = foldText(typed?.trim() ?? '');
    if (!text) return setTyped(null);
    const [named, namesake] = matches.filter(({ fullName, employeeNo, email }) =>
      [fullName, employeeNo, email].some((known) => known && foldText(known) === text),
    );
    if (upToDate && named && !namesake && !query.data?.nextCursor) choose(named);
  }

  function onKeyDown(event: KeyboardEvent): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step && !open) setTyped('');
    else if (step) setActive((active + step + matches.length) % matches.length || 0);
    else if (open && event.key === 'Escape') setTyped(null);
    else if (!open || event.key !== 'Enter') return;
    else if (upToDate && matches[active]) choose(matches[active]);
    event.preventDefault();
    event.stopPropagation();
  }

  function remark(): string | undefined {
    if (query.error) return problemOf(query.error).message;
    if (matches.length === 0) return upToDate ? 'Nobody matches.' : 'Searching…';
    return query.data?.nextCursor ? 'Keep typing to narrow the list.' : undefined;
  }

  return (
    <Field {...props}>
      {(control) => (
        <div className="picker">
          <input
            {...control}
            ref={(input) =>
              input?.setCustomValidity(typed?.trim() ? 'Pick a person from the list, or clear this.' : '')
            }
            name={name}
            role="combobox"
            autoComplete="off"
            aria-autocomplete="list"
            aria-expanded={open}
            aria-controls={listId}
            aria-activedescendant={open && matches[active] ? `${listId}-${active}` : undefined}
            placeholder={value?.fullName ?? 'Name, number or email'}
            maxLength={MAX_LENGTH.search}
            value={typed ?? value?.fullName ?? ''}
            onChange={(event) => {
              if (typed === null && !event.target.value) onChange(null);
              setTyped(event.target.value);
              setActive(0);
            }}
            onClick={() => setTyped(typed ?? '')}
            onFocus={() => setFocused(true)}
            onBlur={onBlur}
            onKeyDown={onKeyDown}
          />
          {value && <Button variant="plain" icon="close" aria-label={`Clear ${label}`} onClick={() => choose(null)} />}
          {/* Pressing in the list must not take the focus, which would close it. */}
          <div className="picker-list" hidden={!open} onMouseDown={(event) => event.preventDefault()}>
            {/* The list covers the field's own remark. */}
            {error && (
              <small className="remark error" aria-hidden>
                {error}
              </small>
            )}
            <ul id={listId} role="listbox" aria-label="Matching employees">
              {matches.map((person, index) => (
                <li
                  key={person.id}
                  id={`${listId}-${index}`}
                  role="option"
                  aria-selected={index === active}
                  onClick={() => choose(person)}
                >
                  {person.fullName}
                  <small>{[person.employeeNo, person.department].filter(Boolean).join(' · ')}</small>
                </li>
              ))}
            </ul>
            <small>{remark()}</small>
          </div>
        </div>
      )}
    </Field>
  );
}
