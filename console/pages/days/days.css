.before-after {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 0.25rem var(--space-gap);
  margin: 0;
  padding: 0.6rem 0.75rem;
  border-radius: var(--radius-input);
  background: var(--tile);
  dt {
    color: var(--secondary-text);
    font-size: var(--font-secondary);
  }
  dd {
    display: grid;
    gap: 0.25rem;
    margin: 0;
  }
}
.fix {
  gap: 0.5rem;
  & + & {
    padding-top: 1rem;
    border-top: 1px solid var(--hairline);
  }
}
.flag-filters {
  align-items: end;
  .field {
    flex: 0 1 10.5rem;
  }
  .row.end {
    flex: 1 1 auto;
  }
}
