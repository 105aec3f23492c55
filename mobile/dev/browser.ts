import { AccessibilityInfo } from 'react-native';

import type { ScenarioStep } from './scenarios/scenario';

const POLL_INTERVAL_MS = 50;
const STEP_TIMEOUT_MS = 15_000;
/** Longer than a sheet's or menu's entrance, during which presses are ignored. */
const STEP_DELAY_MS = 700;

/** react-native-web lacks the call with which a sheet takes the screen reader's focus. */
export function installAccessibilityFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = (target) => {
    if (target instanceof HTMLElement) {
      target.style.outline = 'none';
      target.focus({ preventScroll: true });
    }
  };
}

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function findControl(label: string): HTMLElement | undefined {
  const selector = '[role=button][aria-label], input[aria-label]';
  return Array.from(document.querySelectorAll<HTMLElement>(selector)).findLast(
    (element) => element.ariaLabel?.startsWith(label) && !element.closest('[aria-hidden=true]'),
  );
}

async function waitForControl(label: string): Promise<HTMLElement> {
  for (let elapsedMs = 0; elapsedMs < STEP_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const control = findControl(label);
    if (control) {
      return control;
    }
    await waitMilliseconds(POLL_INTERVAL_MS);
  }
  throw new Error(`No control labelled "${label}" appeared within ${STEP_TIMEOUT_MS} ms`);
}

/** React ignores an assignment to `input.value`, so this calls the prototype's setter. */
function fillInput(input: HTMLElement, value: string): void {
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set?.call(input, value);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Performs `steps` on the page, then sets `data-scenario` on the body for Playwright. */
export async function performSteps(scenarioName: string, steps: ScenarioStep[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string') {
      (await waitForControl(step)).click();
    } else if ('scrollTo' in step) {
      (await waitForControl(step.scrollTo)).scrollIntoView({ block: 'center' });
    } else {
      fillInput(await waitForControl(step.field), step.value);
    }
    await waitMilliseconds(STEP_DELAY_MS);
  }
  document.body.dataset.scenario = scenarioName;
}
