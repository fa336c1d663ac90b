.today-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: 0.5rem;
  button {
    display: grid;
    justify-items: center;
    padding: var(--space-gap) 0.25rem;
    border: 1px solid var(--hairline);
    border-radius: var(--radius-card);
    background: var(--card);
    font-size: var(--font-secondary);
    cursor: pointer;
    &:hover {
      background: var(--selected);
    }
    &[aria-pressed='true'] {
      background: var(--brand);
      color: var(--on-brand);
    }
  }
  i {
    width: 1.75rem;
    height: 3px;
    margin-bottom: 0.25rem;
    border-radius: 2px;
  }
  strong {
    font-size: var(--font-figure);
    font-weight: 700;
  }
}

.trend {
  display: flex;
  height: 7rem;
  margin-bottom: 1.25rem;
  color: var(--secondary-text);
  font-size: var(--font-smallest);
}
.trend-scale {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  margin: -0.5rem 0.5rem -0.5rem 0;
  text-align: right;
}
.trend-day {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding-inline: 0.4%;
  border-top: 1px solid var(--hairline);
  border-bottom: 1px solid var(--input-border);
  &:hover {
    background: var(--tile);
  }
  span {
    position: absolute;
    top: calc(100% + 0.25rem);
    left: 50%;
    translate: -50%;
    white-space: nowrap;
  }
}
.trend-key {
  display: flex;
  align-items: center;
  gap: 0.35rem;
  i {
    width: 0.85rem;
    height: 0.85rem;
    border-radius: 3px;
  }
}
.trend-onTime {
  background: var(--brand-light);
}
.trend-late {
  background: var(--warning-mark);
}
.trend-leave {
  background: repeating-linear-gradient(45deg, var(--info-mark) 0 2px, var(--info-tint) 0 5px);
}
