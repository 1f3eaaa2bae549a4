import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Returns a message for each visible control that lacks a role, a label or a 44 pt target. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page
    .locator('[tabindex="0"], button, input')
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden="true"]'))
          .flatMap(control => {
            const label = control.getAttribute('aria-label') ?? control.textContent;
            const {width, height} = control.getBoundingClientRect();
            const problems = [
              control.matches('[role], button, input') ? null : 'has no role',
              label ? null : 'has no label',
              Math.round(Math.min(width, height)) >= minSize ? null : `is ${width} × ${height} pt`,
            ];
            const description = label || control.outerHTML.slice(0, 200);
            return problems.filter(Boolean).map(problem => `${description} ${problem}`);
          }),
      MIN_TARGET_SIZE,
    );
}
