.sample-notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-gap);
  .notice {
    flex: 1 1 16rem;
  }
}
