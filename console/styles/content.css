.card,
.table,
.empty {
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}
.card {
  padding: var(--space-gutter);
}
.table {
  position: relative;
  flex: none;
  overflow-x: auto;
  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 0.6rem 1rem;
    text-align: left;
  }
  th {
    background: var(--tile);
    color: var(--secondary-text);
    font-size: var(--font-secondary);
    font-weight: 600;
    white-space: nowrap;
  }
  td {
    max-width: 24rem;
    border-top: 1px solid var(--hairline);
  }
  tbody tr:hover {
    background: var(--page);
  }
  td > a:not(.button, :hover) {
    text-decoration: none;
  }
  .number,
  .actions {
    text-align: right;
    white-space: nowrap;
  }
  td.actions {
    max-width: none;
    padding: 0.25rem 0.5rem;
  }
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-gap) 2rem;
  dt {
    color: var(--secondary-text);
    font-size: var(--font-secondary);
  }
  dd {
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}
.chip {
  display: inline-block;
  padding: 0.2rem 0.55rem;
  border-radius: var(--radius-chip);
  font-size: var(--font-smallest);
  font-weight: 600;
  white-space: nowrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.35rem;
}
.notice {
  display: flex;
  gap: 0.6rem;
  padding: var(--space-gap) var(--space-card);
  border-radius: var(--radius-input);
  overflow-wrap: anywhere;
  a {
    color: inherit;
  }
}
.progress progress {
  display: block;
  width: 100%;
  height: 1.25rem;
  accent-color: var(--brand-light);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding: 3rem var(--space-gutter);
  text-align: center;
  > .icon {
    padding: 1rem;
    border-radius: 50%;
    background: var(--tile);
    color: var(--brand-light);
    font-size: 1.5rem;
  }
  p {
    max-width: 30rem;
  }
}
.skeleton {
  height: 14rem;
  border-radius: var(--radius-card);
  background: repeating-linear-gradient(var(--skeleton) 0 3.25rem, transparent 0 3.6rem);
  animation: pulse 0.9s infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.toast {
  inset: 1rem 0 auto;
  max-width: min(90vw, 32rem);
  margin: 0 auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-input);
  box-shadow: 0 8px 24px var(--shadow);
  font-weight: 600;
  pointer-events: none;
  animation: slide-in 0.2s;
}
@keyframes slide-in {
  from {
    translate: 0 -200%;
  }
}

dialog {
  width: 32rem;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: inherit;
  &.wide {
    width: 54rem;
  }
  &::backdrop {
    background: var(--scrim);
  }
}
.dialog-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.5rem 0.5rem 0.5rem 1.5rem;
  background: var(--brand);
  overflow-wrap: anywhere;
  h2 {
    color: var(--on-brand);
    font-size: var(--font-header);
  }
  .button.plain {
    color: var(--on-brand);
    outline-color: var(--on-brand);
  }
  .button.plain:hover:not(:disabled) {
    background: var(--glass);
  }
}
.dialog-body {
  padding: 1.5rem;
}
/* Every person's table has the same columns, so that the page reads as one list. */
.person-flags {
  gap: 0.5rem;
  margin-top: 0.5rem;
  h2 a {
    color: inherit;
    text-decoration: none;
  }
  th:nth-child(-n + 2) {
    width: 9rem;
  }
  th:nth-child(3) {
    width: 25%;
  }
  td:nth-child(-n + 2) {
    white-space: nowrap;
  }
  th:last-child {
    width: 6rem;
  }
}
.map {
  display: block;
  width: 100%;
  border-radius: var(--radius-card);
  background: var(--map-ground);
  font-size: var(--font-smallest);
  font-weight: 600;
}
.detail {
  display: flex;
  gap: 0.6rem;
  > .icon {
    margin-top: 0.1rem;
    color: var(--brand-light);
  }
}
.event {
  display: grid;
  gap: 0.4rem;
  & + & {
    padding-top: 1rem;
    border-top: 1px solid var(--hairline);
  }
}

code {
  font:
    600 1rem ui-monospace,
    monospace;
  letter-spacing: 0.05em;
  white-space: nowrap;
  user-select: all;
}

@media print {
  #root:has(~ dialog[open]),
  .side,
  .skip,
  .button,
  .toast,
  ::backdrop {
    display: none;
  }
  .workspace {
    display: block;
  }
  dialog[open] {
    position: absolute;
    inset: 0 0 auto;
    width: 100%;
    max-width: none;
    max-height: none;
    overflow: visible;
  }
  .dialog-title {
    background: none;
    h2 {
      color: var(--brand);
    }
  }
  .table {
    overflow: visible;
  }
  tr {
    break-inside: avoid;
  }
}
