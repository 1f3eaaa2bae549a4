/* Buttons, links and filter chips. */
.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 44px;
  padding: 0 18px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--foreground);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  &.quiet {
    border-color: transparent;
    background: none;
    color: var(--secondary);
  }
  &:hover {
    background: var(--fill);
  }
  &.primary {
    border-color: transparent;
    background: var(--accent);
    color: var(--surface);
  }
  &.primary:hover,
  &:active {
    opacity: 0.85;
  }
  &.small {
    padding: 0 14px;
    font-size: 14px;
  }
  &.large {
    height: 52px;
    border-radius: 14px;
    font-size: 16px;
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--foreground);
  }
}
.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--secondary);
  &:hover {
    background: var(--fill);
    color: var(--foreground);
  }
}
button:disabled,
[aria-disabled='true'],
[aria-busy='true'] button {
  opacity: 0.35;
  pointer-events: none;
}
.link {
  color: var(--foreground);
  font-weight: 600;
  text-decoration: underline var(--outline);
  text-underline-offset: 4px;
  &:hover {
    text-decoration-color: currentColor;
  }
}
.back-link,
.more-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  color: var(--secondary);
  font-size: 14px;
  font-weight: 500;
  &:hover {
    color: var(--foreground);
  }
}
.back-link {
  margin-inline: -4px 6px;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background-color: var(--surface);
  font-size: 14px;
  font-weight: 500;
  cursor: pointer;
  field-sizing: content;
  &:hover {
    border-color: var(--outline);
  }
  &.active {
    border-color: var(--foreground);
    box-shadow: inset 0 0 0 0.5px var(--foreground);
    font-weight: 700;
  }
}
