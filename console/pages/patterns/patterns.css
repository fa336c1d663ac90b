.pattern-editor {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 1rem;
  > :first-child {
    flex: 3 1 35rem;
  }
  > :last-child {
    position: sticky;
    top: 1rem;
    flex: 2 1 23.5rem;
  }
}

.day-hint {
  margin-bottom: 0.5rem;
}
.day-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  padding-block: 0.25rem;
  border-top: 1px solid var(--hairline);
  label {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    width: 6rem;
    min-height: var(--space-target);
    font-weight: 600;
    white-space: nowrap;
    cursor: pointer;
  }
  small {
    flex: 1 1 2.5rem;
    min-width: 0;
    font-size: var(--font-smallest);
    line-height: 1.25;
  }
  .button.plain {
    padding-inline: 0.4rem;
    font-size: var(--font-secondary);
  }
  .remark {
    flex-basis: 100%;
  }
  [role='switch'] {
    flex: none;
    width: 2.25rem;
    height: 1.25rem;
    border-radius: 1rem;
    appearance: none;
    background: radial-gradient(circle closest-side, var(--card) 75%, transparent 82%) left / 1.25rem no-repeat
      var(--input-border);
    cursor: inherit;
    &:checked {
      background-color: var(--brand-light);
      background-position: right;
    }
  }
}
.day-times {
  display: flex;
  min-width: 0;
  align-items: center;
  gap: 0.25rem;
  input[type='time'] {
    width: auto;
    min-width: 0;
    padding-inline: 0.4rem 0.25rem;
  }
}

.pattern-calendar {
  width: 100%;
  table-layout: fixed;
  border-spacing: 2px;
  color: var(--secondary-text);
  font-size: var(--font-smallest);
  line-height: 1.2;
  text-align: center;
  td {
    height: 4rem;
    padding: 0.3rem 0;
    border-radius: var(--radius-chip);
    background: var(--page);
    vertical-align: top;
    white-space: pre-line;
  }
  strong {
    display: block;
    margin-bottom: 0.25rem;
  }
  .works {
    background: var(--selected);
    color: var(--brand);
  }
  [aria-current] {
    box-shadow: inset 0 0 0 2px var(--brand);
  }
}
