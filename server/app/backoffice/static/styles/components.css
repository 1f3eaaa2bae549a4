/* Cards, rows, badges and messages. */
.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  &.flush {
    padding: 0;
    overflow-x: auto;
  }
  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
  > header h2 {
    flex: 1 0 auto;
  }
}
.count-card {
  align-self: stretch;
  gap: 2px;
  padding: 20px 24px;
  &:hover {
    border-color: var(--outline);
  }
  span {
    display: flex;
    align-items: center;
    gap: 8px;
    font-weight: 600;
  }
  strong {
    margin-top: 8px;
    font-size: 32px;
    font-weight: 700;
    line-height: 40px;
  }
}
.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  > p,
  > .item {
    flex: 1;
  }
  > small {
    flex: none;
  }
}
.item {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--foreground);
  font-size: 15px;
  strong {
    display: block;
  }
}
a:is(.item, .list-row):hover strong {
  text-decoration: underline;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
}
.badge {
  display: inline-block;
  flex: none;
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--tint);
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.stage {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 2px;
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
  i {
    width: 10px;
    height: 4px;
    border-radius: 2px;
    background: var(--outline);
  }
  i.reached {
    background: var(--accent);
  }
  span {
    margin-inline: 5px;
  }
}
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 8px;
  padding: 14px 20px;
  border-radius: 14px;
  background: var(--foreground);
  color: var(--surface);
  font-weight: 500;
  span {
    flex: 1;
  }
  a {
    flex: none;
    text-decoration: underline;
    text-underline-offset: 4px;
    outline-color: currentColor;
  }
}
.busy-notice {
  position: fixed;
  top: 16px;
  left: 50%;
  z-index: 2;
  width: max-content;
  max-width: 90vw;
  translate: -50%;
  visibility: hidden;
  .shell:has([aria-busy='true']) & {
    visibility: visible;
    transition: visibility 0s 1.5s;
    .icon {
      animation: spin 1s linear infinite;
    }
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
dialog {
  width: 440px;
  margin: auto;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  &::backdrop {
    background: rgb(10 14 25 / 45%);
  }
}
.callout {
  display: flex;
  gap: 12px;
  padding: 16px 24px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  > .icon {
    margin-top: 1px;
    color: var(--accent);
  }
  p {
    color: var(--secondary);
  }
  &.danger {
    border-color: var(--accent);
    background: var(--tint);
  }
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 14px;
  padding: 36px 20px;
  color: var(--secondary);
  text-align: center;
  > span {
    display: grid;
    place-items: center;
    width: 64px;
    height: 64px;
    margin-bottom: 10px;
    border-radius: 50%;
    outline: 1px dashed var(--outline);
    outline-offset: 10px;
    background: var(--muted);
    color: var(--foreground);
  }
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  span {
    padding: 0 16px;
  }
}
.description {
  > div {
    display: grid;
    grid-template-columns: 120px 1fr;
    gap: 12px;
    padding: 10px 0;
    border-top: 1px solid var(--border);
  }
  dt {
    color: var(--secondary);
  }
  dd {
    display: grid;
    gap: 6px;
    font-weight: 500;
  }
}
