// Conveniences for the server-rendered forms. The server validates and saves everything.
import {fetchWidget} from './fetchWidget.js';

function submitOnChange(form) {
  form.addEventListener('change', event => {
    if (event.target.type !== 'search') {
      form.requestSubmit();
    }
  });
}

/** Hides the groups that do not apply to the subtype, unless they hold a value. */
function toggleSubtypeGroups(subtypeSelect) {
  function updateGroups() {
    for (const group of document.querySelectorAll('[data-subtypes]')) {
      const subtypes = group.dataset.subtypes.trim().split(' ');
      const hasValue = [...group.querySelectorAll('input')].some(input => input.value);
      group.hidden = !hasValue && !subtypes.includes(subtypeSelect.value);
    }
  }
  subtypeSelect.addEventListener('change', updateGroups);
  updateGroups();
}

function showProposedGrade(subtypeSelect) {
  const facts = document.querySelector('[data-facts]');
  const output = facts.querySelector('[data-proposed-grade]');
  async function updateProposal() {
    output.value = '';
    if (!subtypeSelect.value) {
      return;
    }
    const values = [...facts.querySelectorAll('input')].map(input => [input.name, input.value]);
    const query = new URLSearchParams([['subtype', subtypeSelect.value], ...values]);
    output.value = (await fetchWidget('proposed-grade', query)) ?? '';
  }
  subtypeSelect.addEventListener('change', updateProposal);
  facts.addEventListener('change', updateProposal);
  updateProposal();
}

/** Makes the Enter key press the input's own command button instead of saving the form. */
function runCommandOnEnter(input) {
  input.addEventListener('keydown', event => {
    if (event.key === 'Enter' && !event.isComposing) {
      event.preventDefault();
      input.form.querySelector(`[name="command"][value="${input.dataset.enterCommand}"]`).click();
    }
  });
}

function keepExclusive(checkbox) {
  checkbox.addEventListener('change', () => {
    for (const other of document.querySelectorAll('[data-exclusive]:checked')) {
      other.checked = other === checkbox;
    }
  });
}

function selectAllRows(checkbox) {
  checkbox.addEventListener('change', () => {
    for (const row of document.querySelectorAll('[name="row_number"]')) {
      row.checked = checkbox.checked;
    }
  });
}

/** Unlike a link, a reload sends a submitted form again. */
function reloadOnClick(button) {
  button.addEventListener('click', () => location.reload());
}

/** Refuses an oversized file before it is uploaded. */
function limitFileSize(input) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
    if (isTooLarge) {
      input.value = '';
      input.reportValidity();
    }
  });
}

document.querySelectorAll('[data-submit-on-change]').forEach(submitOnChange);
document.querySelectorAll('[data-subtype]').forEach(toggleSubtypeGroups);
document.querySelectorAll('[data-subtype]').forEach(showProposedGrade);
document.querySelectorAll('[data-enter-command]').forEach(runCommandOnEnter);
document.querySelectorAll('[data-exclusive]').forEach(keepExclusive);
document.querySelectorAll('[data-select-all]').forEach(selectAllRows);
document.querySelectorAll('[data-reload]').forEach(reloadOnClick);
document.querySelectorAll('[data-max-bytes]').forEach(limitFileSize);
document.querySelector('[aria-invalid], .field-error[tabindex]')?.focus();
