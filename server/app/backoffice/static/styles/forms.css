.field {
  position: relative;
  display: grid;
  gap: 6px;
  > label,
  > .label {
    color: var(--secondary);
    font-size: 13px;
    font-weight: 500;
  }
  .shell &:has(> [required]) > label::after {
    content: ' *' / '';
    color: var(--danger);
  }
  > input,
  > select,
  > textarea {
    width: 100%;
    min-height: 44px;
    padding-block: 9px;
    padding-left: 14px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background-color: var(--surface);
    resize: vertical;
  }
  > :focus-visible {
    outline-offset: -1px;
  }
  > [readonly] {
    border-color: transparent;
    background-color: var(--muted);
    color: var(--secondary);
  }
  > [aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  > [type='file'] {
    padding: 5px;
  }
  > [rows='1'] {
    white-space: nowrap;
    overflow: hidden;
  }
}
select,
select.chip {
  padding-right: 36px;
  background-image: url('../chevron-down.svg');
  background-position: right 12px center;
  background-repeat: no-repeat;
  background-size: 16px;
  appearance: none;
}
::placeholder {
  color: var(--secondary);
  opacity: 0.8;
}
::file-selector-button {
  height: 32px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 14px;
  font-weight: 600;
}
[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  vertical-align: middle;
  accent-color: var(--foreground);
}
.field-note,
.field-error {
  color: var(--secondary);
  font-size: 13px;
}
.field-error {
  color: var(--danger);
  font-weight: 500;
  outline: 0;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 14px;
  cursor: pointer;
}
.search-field {
  display: flex;
  flex: 1 1 220px;
  align-items: center;
  gap: 10px;
  height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  &:focus-within {
    border-color: var(--foreground);
  }
  input {
    flex: 1;
    border: 0;
    outline: 0;
    background: none;
  }
}
.segments {
  display: flex;
  height: 44px;
  padding: 3px;
  border-radius: 12px;
  background: var(--fill);
  label {
    position: relative;
    display: grid;
    flex: 1;
    place-items: center;
    border-radius: 9px;
    color: var(--secondary);
    font-weight: 500;
  }
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: 9px;
    cursor: pointer;
    appearance: none;
  }
  label:has(:checked) {
    background: var(--foreground);
    color: var(--surface);
    font-weight: 600;
  }
}
.stage-choice {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--muted);
  font-weight: 600;
  cursor: pointer;
  small {
    margin-left: auto;
  }
  &:has(:checked) {
    box-shadow: inset 0 0 0 1.5px var(--foreground);
  }
  &:not(:has(:checked)) small {
    display: none;
  }
}
.beside-field {
  display: flex;
  align-items: center;
  justify-content: end;
  > label,
  > div {
    flex: 1;
  }
}
.form-row {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.form-row,
.compact-row {
  scroll-margin-top: 30vh;
}

@media (width >= 1000px) {
  /* Aligns with the input of a neighboring field, below that field's label. */
  .beside-field {
    margin-top: 25.5px;
  }
  /* The last two columns keep the width of three buttons. */
  .compact-row[data-point] {
    grid-template-columns: repeat(10, 1fr) repeat(2, 58px);
  }
  /* The labels of the first row serve as column headings. */
  .compact-row + .compact-row {
    .field > label {
      position: absolute;
      opacity: 0;
      pointer-events: none;
    }
    .beside-field {
      margin-top: 0;
    }
  }
}

/* Groups of controls that apply only to some choice. */
[class^='when-'] {
  display: contents;
}
.stage-row:has(:checked) ~ .stage-row .when-reached,
.stage-row:not(.stage-row:has(:checked) ~ *) .when-ahead,
.site-fields:has([value='unknown']:checked) .when-located,
.site-fields:not(:has([value='approximate']:checked)) .when-approximate,
.upload-form:not(:has([data-requires-source]:checked)) .when-source-required,
.upload-form:not(:has([data-optional-source]:checked)) .when-source-optional,
.upload-form:not(:has([data-requires-source]:checked, [data-optional-source]:checked))
  .when-source-accepted,
form:has([name='row_number']:checked) .when-unselected,
form:not(:has([name='row_number']:checked)) .when-selected {
  display: none;
}
/* The fields of an optional source are required only together. */
.shell .upload-form:has([data-optional-source]:checked) .when-source-accepted label::after {
  content: none;
}
/* A group that holds an error stays visible, so that the editor can correct it. */
[class^='when-']:has(.field-error) {
  display: contents !important;
}
