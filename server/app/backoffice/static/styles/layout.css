/* The page frame and the 12-column grid. */
.shell {
  display: grid;
  grid-template-columns: 232px 1fr;
  min-height: 100vh;
  > main {
    display: flex;
    flex-direction: column;
    gap: 16px;
    width: 100%;
    max-width: 1200px;
    margin-inline: auto;
    padding: 32px 40px 40px;
  }
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 16px 16px;
  border-right: 1px solid var(--border);
  background: var(--surface);
  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 2px;
  }
  nav a {
    display: flex;
    flex: none;
    align-items: center;
    gap: 12px;
    height: 44px;
    padding: 0 12px;
    border-radius: 12px;
    color: var(--secondary);
    font-weight: 500;
  }
  nav a:hover {
    background: var(--muted);
  }
  nav a[aria-current] {
    background: var(--fill);
    color: var(--foreground);
    font-weight: 700;
  }
  hr {
    margin: 10px 12px;
    border: 0;
    border-top: 1px solid var(--border);
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 0 8px;
  font-size: 18px;
  font-weight: 700;
  img {
    margin-right: 5px;
  }
  span {
    color: var(--secondary);
    font-weight: 500;
  }
}
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-left: 8px;
  strong {
    flex: 1;
  }
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--fill);
  font-size: 13px;
  font-weight: 700;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 16px;
  margin-bottom: 8px;
  > :first-child {
    flex: 1 1 320px;
  }
  p {
    margin-top: 4px;
  }
}
.eyebrow:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 10px;
}
.standalone {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 20px;
  .card {
    gap: 20px;
    width: min(420px, 100%);
    padding: 40px 36px;
    border-radius: 22px;
  }
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.narrow {
  max-width: 820px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  &.end {
    justify-content: end;
  }
}
.action-bar {
  position: sticky;
  bottom: 16px;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: end;
  gap: 8px;
  padding: 12px 12px 12px 24px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 8px 28px rgb(10 14 25 / 12%);
  > p,
  > .field {
    flex: 1 1 240px;
    align-self: center;
  }
  > .field {
    grid-template-columns: auto 1fr;
    align-items: center;
    column-gap: 16px;
  }
  .field-error {
    grid-column: 2;
  }
}

.grid {
  display: grid;
  grid-template-columns: repeat(12, 1fr);
  align-items: start;
  gap: 16px;
}
.span-2 {
  grid-column: span 2;
}
.span-3 {
  grid-column: span 3;
}
.span-4 {
  grid-column: span 4;
}
.span-5 {
  grid-column: span 5;
}
.span-6 {
  grid-column: span 6;
}
.span-7 {
  grid-column: span 7;
}
.span-8 {
  grid-column: span 8;
}
.span-9 {
  grid-column: span 9;
}
.span-12 {
  grid-column: span 12;
}

/* On a small laptop the sidebar becomes a rail, so that forms and tables keep their columns. */
@media (1000px <= width < 1240px) {
  .shell {
    grid-template-columns: 84px 1fr;
    > main {
      padding: 24px;
    }
  }
  .sidebar {
    gap: 16px;
    padding: 20px 6px 8px;
    overflow-y: auto;
    nav a {
      flex-direction: column;
      justify-content: center;
      gap: 2px;
      height: 54px;
      padding: 0;
      font-size: 12px;
    }
  }
  .brand {
    flex-direction: column;
    gap: 0;
    font-size: 0;
    img {
      margin: 0;
    }
  }
  .account {
    flex-direction: column;
    gap: 0;
    padding: 0;
    font-size: 12px;
  }
}

@media (width < 1000px) {
  .shell {
    display: block;
    > main {
      padding: 20px;
    }
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px;
    nav {
      flex: 1 0 100%;
      flex-direction: row;
      order: 1;
      overflow-x: auto;
    }
  }
  .grid {
    display: flex;
    flex-direction: column;
    align-items: stretch;
  }
}
