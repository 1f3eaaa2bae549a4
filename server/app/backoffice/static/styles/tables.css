table {
  width: 100%;
  border-collapse: collapse;
  text-align: left;
}
thead th {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 500;
}

.list {
  th,
  td {
    padding: 12px;
    white-space: nowrap;
  }
  tr > :first-child {
    padding-left: 24px;
  }
  tr > :last-child {
    padding-right: 24px;
  }
  td {
    border-top: 1px solid var(--border);
    color: var(--secondary);
    font-size: 14px;
  }
  tbody tr:hover,
  tbody tr:has(:checked) {
    background: var(--muted);
  }
  .wrapping {
    min-width: 240px;
    max-width: 440px;
    white-space: normal;
  }
  .compact {
    width: 1px;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
}

.coverage {
  border-collapse: separate;
  border-spacing: 4px;
  table-layout: fixed;
  text-align: center;
  tbody th {
    font-size: 14px;
    font-weight: 500;
    text-align: left;
  }
  td {
    height: 32px;
    padding: 0;
    color: var(--secondary);
  }
  a {
    display: grid;
    place-items: center;
    height: 32px;
    border-radius: 8px;
    background: var(--fill);
    color: var(--foreground);
    font-weight: 600;
  }
  a:hover {
    background: var(--outline);
  }
}

.differences {
  table-layout: fixed;
  font-size: 14px;
  th,
  td {
    padding: 10px 12px 10px 0;
    vertical-align: top;
  }
  tr > :first-child {
    width: 104px;
    color: var(--secondary);
    font-weight: 400;
  }
  tbody tr {
    border-top: 1px solid var(--border);
  }
  p + p {
    margin-top: 6px;
  }
  del {
    color: var(--secondary);
  }
  ins {
    padding: 2px 4px;
    border-radius: 4px;
    background: var(--fill);
    font-weight: 600;
    text-decoration: none;
    box-decoration-break: clone;
  }
}
