.workspace {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100vh;
}
.page {
  width: 100%;
  max-width: 80rem;
  margin-inline: auto;
  padding: 2rem;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 0.25rem;
  overflow-wrap: anywhere;
}
.page-header > :first-of-type {
  flex: 1 1 16rem;
}
.page-header p {
  margin-top: 0.25rem;
}
.back {
  display: inline-flex;
  align-items: center;
  min-height: var(--space-target);
  margin: -1rem 0 0 -0.25rem;
  text-decoration: none;
}
.skip {
  position: fixed;
  z-index: 2;
  top: 0.5rem;
  left: 0.5rem;
  padding: var(--space-gap);
  border-radius: var(--radius-input);
  background: var(--card);
}
.skip:not(:focus) {
  translate: 0 -200%;
}
.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--space-target);
  height: var(--space-target);
  border-radius: var(--radius-input);
  background: var(--brand-light);
  color: var(--on-brand);
  font-size: 1.25rem;
}

.side {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-gap);
  height: 100vh;
  padding: var(--space-gutter) var(--space-gap) var(--space-gap);
  overflow-y: auto;
  background: var(--brand);
  color: var(--on-brand);
  overflow-wrap: anywhere;
  small {
    color: var(--on-brand-muted);
  }
  :focus-visible {
    outline-color: var(--on-brand);
    outline-offset: -2px;
  }
}
.side-company {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  padding: 0 0.5rem 0.5rem;
}
.side-section {
  > small {
    padding: 0.25rem var(--space-gap);
    font-size: var(--font-smallest);
    font-weight: 600;
  }
  a,
  button {
    display: flex;
    align-items: center;
    gap: var(--space-gap);
    width: 100%;
    min-height: var(--space-target);
    padding: 0 var(--space-gap);
    border: 0;
    border-radius: var(--radius-input);
    background: none;
    color: inherit;
    font-weight: 400;
    text-decoration: none;
    cursor: pointer;
  }
  :is(a, button):hover {
    background: var(--glass);
  }
  a[aria-current] {
    background: var(--card);
    color: var(--brand);
    font-weight: 600;
    outline-offset: 2px;
  }
}
.side-account {
  margin-top: auto;
  padding-top: 0.5rem;
  border-top: 1px solid var(--glass-border);
}
.badge {
  margin-left: auto;
  padding: 0.1rem 0.45rem;
  border-radius: 1rem;
  background: var(--bad-text);
  color: var(--on-brand);
  font-size: var(--font-smallest);
  font-weight: 700;
  white-space: nowrap;
}

.front {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: clamp(0.5rem, 3vw, 2rem);
  background: linear-gradient(135deg, var(--brand), var(--brand-light));
}
.front-card {
  width: min(100%, 28rem);
  padding: clamp(1rem, 5vw, 2rem);
  border-radius: var(--radius-sheet);
  background: var(--card);
  &.wide {
    width: min(100%, 52rem);
  }
  &:not(.wide) .form-actions .button {
    flex: 1;
    min-height: var(--space-control);
  }
}

@media (max-width: 52rem) {
  .workspace {
    display: block;
  }
  .page {
    padding: var(--space-gutter) var(--space-gap);
  }
  .side {
    position: static;
    flex-direction: row;
    align-items: center;
    height: auto;
    padding: 0.5rem;
    white-space: nowrap;
  }
  .side-section {
    display: flex;
    margin: 0;
    padding: 0;
    border: 0;
  }
  .side-company,
  .side-section > small {
    display: none;
  }
}
