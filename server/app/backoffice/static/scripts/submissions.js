// Guards the forms that write: against a repeated submit, an ended session and lost input.
import {fetchWidget} from './fetchWidget.js';

/** Asks the `data-confirm` question, if any, and submits once with the session's current token. */
function guardSubmission(form) {
  let hasCurrentToken = false;
  form.addEventListener('submit', async event => {
    if (hasCurrentToken) {
      return;
    }
    event.preventDefault();
    const question = event.submitter?.dataset.confirm ?? form.dataset.confirm;
    if (form.ariaBusy === 'true' || (question && !confirm(question))) {
      return;
    }
    form.ariaBusy = 'true';
    // A submit without a session would end on the sign-in page, and discard what was typed.
    const token = await fetchWidget('csrf-token');
    if (token === null) {
      form.ariaBusy = null;
      document.querySelector('[data-session-dialog]').showModal();
      return;
    }
    form.elements.csrf_token.value = token;
    hasCurrentToken = true;
    form.requestSubmit(event.submitter);
    hasCurrentToken = false;
  });
  // The back-forward cache restores a page in its submitted state.
  addEventListener('pageshow', event => {
    if (event.persisted) {
      form.ariaBusy = null;
    }
  });
  // The browser's stop button cancels a submit and leaves the page open.
  window.navigation?.addEventListener('navigateerror', () => {
    form.ariaBusy = null;
  });
}

/** The second click can reach the next page, which has its own button at the same position. */
function ignoreDoubleClick(button) {
  button.addEventListener('click', event => {
    if (event.detail > 1) {
      event.preventDefault();
    }
  });
}

function warnAboutUnsavedChanges(form) {
  form.addEventListener('input', () => {
    form.dataset.unsaved = 'true';
  });
  addEventListener('beforeunload', event => {
    if (form.dataset.unsaved === 'true' && form.ariaBusy !== 'true') {
      event.preventDefault();
    }
  });
}

document.querySelectorAll('.shell main [method="post"]').forEach(guardSubmission);
document.querySelectorAll('button.primary').forEach(ignoreDoubleClick);
document.querySelectorAll('[data-unsaved]').forEach(warnAboutUnsavedChanges);
