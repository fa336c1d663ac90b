.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: var(--space-target);
  min-height: var(--space-target);
  padding: 0 1rem;
  border: 1px solid transparent;
  border-radius: var(--radius-button);
  background: none;
  color: var(--brand);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &:has(> .icon:only-child)[aria-label] {
    padding-inline: 0.6rem;
  }
  &.primary {
    background: linear-gradient(90deg, var(--brand), var(--brand-light));
    color: var(--on-brand);
  }
  &.secondary {
    border-color: var(--input-border);
    background: var(--card);
  }
  &.danger {
    background: var(--bad-text);
    color: var(--on-brand);
  }
  &.plain {
    padding-inline: var(--space-gap);
    color: var(--brand-light);
  }
  &:is(.secondary, .plain):hover:not(:disabled) {
    background: var(--selected);
  }
  &:is(.primary, .danger):hover:not(:disabled) {
    filter: brightness(1.12);
  }
  &:active:not(:disabled) {
    opacity: 0.8;
  }
  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
}
.spinner {
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

input:not([type='checkbox'], [type='file']),
select,
textarea {
  width: 100%;
  min-height: var(--space-target);
  padding: 0.55rem var(--space-gap);
  border: 1px solid var(--input-border);
  border-radius: var(--radius-input);
  background: var(--card);
  outline-offset: -1px;
  scroll-margin-block: 4rem;
  &[aria-invalid='true'] {
    border-color: var(--bad-text);
    outline-color: var(--bad-text);
  }
  &::placeholder {
    color: var(--secondary-text);
  }
}
/* WebKit draws a grey box inside a select, and a made-up value in an empty date or time. */
select {
  appearance: none;
  padding-right: 2.25rem;
  background:
    url('./chevron.svg') right var(--space-gap) center / 0.75rem no-repeat,
    var(--card);
  text-overflow: ellipsis;
  &.filter {
    width: auto;
    max-width: min(100%, 14rem);
  }
}
input:is([type='date'], [type='time'], [type='datetime-local'])[value='']:not(
    :focus,
    [aria-invalid='true']
  )::-webkit-datetime-edit {
  opacity: 0;
}
textarea {
  display: block;
  resize: vertical;
}
input[type='file'] {
  width: 100%;
  padding: 1.5rem;
  border: 2px dashed var(--input-border);
  border-radius: var(--radius-card);
  background: var(--tile);
  cursor: pointer;
}
::file-selector-button {
  min-height: var(--space-target);
  margin-right: 1rem;
  padding: 0 1rem;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-button);
  background: var(--card);
  color: var(--brand);
  font: inherit;
  font-weight: 600;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
  > label,
  > legend {
    display: block;
    margin-bottom: 0.35rem;
    padding: 0;
    font-size: var(--font-secondary);
    font-weight: 600;
  }
  > .required::after {
    content: ' *' / '';
    color: var(--bad-text);
  }
}
.remark {
  margin-top: 0.3rem;
  color: var(--secondary-text);
  font-size: var(--font-secondary);
  &:empty {
    display: none;
  }
  &.error {
    color: var(--bad-text);
  }
}
.checkbox {
  label {
    display: inline-flex;
    align-items: center;
    gap: 0.6rem;
    min-height: var(--space-target);
    cursor: pointer;
  }
  input {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    accent-color: var(--brand);
  }
  .remark {
    margin: -0.5rem 0 0 1.85rem;
  }
}
.choices {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-gutter);
  max-height: 16rem;
  overflow-y: auto;
  margin-inline: -0.25rem;
  padding-inline: 0.25rem;
}

.search {
  position: relative;
  flex: 1 1 14rem;
  max-width: 26rem;
  .stack > & {
    flex: none;
  }
  .icon {
    position: absolute;
    top: 50%;
    left: var(--space-gap);
    translate: 0 -50%;
    color: var(--secondary-text);
  }
  input[type='search'] {
    padding-left: 2.5rem;
  }
}
.segmented {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  border-radius: var(--radius-input);
  background: var(--selected);
  button {
    min-height: var(--space-target);
    padding: 0 1rem;
    border: 3px solid transparent;
    border-radius: inherit;
    background: none;
    color: var(--brand);
    font-size: var(--font-secondary);
    font-weight: 600;
    cursor: pointer;
  }
  [aria-pressed='true'] {
    background: var(--brand) padding-box;
    color: var(--on-brand);
  }
}
.month-switch strong {
  min-width: 8.5rem;
  color: var(--brand);
  text-align: center;
}

.picker {
  position: relative;
  input[role='combobox'] {
    padding-right: var(--space-target);
  }
  .button {
    position: absolute;
    top: 0;
    right: 0;
  }
}
.picker-list {
  position: absolute;
  z-index: 1;
  inset: calc(100% + 0.25rem) 0 auto;
  padding: 0.25rem;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-input);
  background: var(--card);
  box-shadow: 0 8px 24px var(--shadow);
  ul {
    padding: 0;
    list-style: none;
  }
  li,
  > small:not(:empty) {
    padding: 0.35rem var(--space-gap);
    border-radius: var(--radius-chip);
  }
  li:hover,
  [aria-selected='true'] {
    background: var(--selected);
    cursor: pointer;
  }
}
