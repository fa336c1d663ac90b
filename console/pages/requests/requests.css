.request :is(dd, p) {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.request-steps {
  display: grid;
  gap: 0.5rem;
  margin: 0;
  padding: 0 0 0 var(--space-gap);
  border-left: 3px solid var(--selected);
  list-style: none;
}
.request-dates label {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  white-space: nowrap;
}
