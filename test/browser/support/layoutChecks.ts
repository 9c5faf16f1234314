// Each function resolves to one description per defect. Its callback runs in the page.

import type { Locator } from '@playwright/test';

import { SIZE } from '@/design/metrics';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const ROLE_SELECTORS = CONTROL_ROLES.map((role) => `[role="${role}"]`).join();
const CONTROL_SELECTOR = `:is(input, textarea, ${ROLE_SELECTORS}):not([inert] *)`;

export function findSmallTouchTargets(scope: Locator): Promise<string[]> {
  return scope.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        if (
          !control.checkVisibility({ visibilityProperty: true }) ||
          Math.round(Math.min(width, height)) >= minSize
        )
          return [];
        return `"${control.ariaLabel ?? control.textContent}" is ${width} × ${height} px`;
      }),
    SIZE.touchTarget,
  );
}

/** Finds enabled controls whose centre cannot be scrolled to where it receives a touch. */
export function findUnreachableControls(scope: Locator): Promise<string[]> {
  return scope.evaluate((root, selector) => {
    const scrollViews = [...root.querySelectorAll('div')].filter((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflow),
    );

    function isHitTarget(control: Element) {
      const { x, y, width, height } = control.getBoundingClientRect();
      const topElement = document
        .elementsFromPoint(x + width / 2, y + height / 2)
        // A toast covers a control only until it is dismissed.
        .find((element) => control.contains(element) || !element.closest('[role="status"]'));
      return control.contains(topElement);
    }

    /** `viewportFraction` is the vertical position to scroll the control's centre to. */
    function isHitTargetAfterScroll(control: Element, viewportFraction: number) {
      const ancestors = scrollViews.filter((view) => view.contains(control)).reverse();
      const offsets = ancestors.map((view) => ({ left: view.scrollLeft, top: view.scrollTop }));
      for (const view of ancestors) {
        const box = control.getBoundingClientRect();
        const viewBox = view.getBoundingClientRect();
        if (getComputedStyle(view).overflowX === 'hidden') {
          view.scrollTop += box.y + box.height / 2 - viewBox.y - viewBox.height * viewportFraction;
        } else {
          view.scrollLeft += box.x - viewBox.x;
        }
      }
      const isHit = isHitTarget(control);
      ancestors.forEach((view, index) => Element.prototype.scroll.call(view, offsets[index]));
      return isHit;
    }

    return [...root.querySelectorAll(selector)]
      .filter(
        (control) =>
          control.checkVisibility({ visibilityProperty: true }) && control.ariaDisabled !== 'true',
      )
      .filter(
        (control) => ![0.5, 0.1].some((fraction) => isHitTargetAfterScroll(control, fraction)),
      )
      .map((control) => `"${control.ariaLabel ?? control.textContent}" is out of reach`);
  }, CONTROL_SELECTOR);
}

/**
 * Finds text that overflows its control or a clipping ancestor, and short words that wrap inside
 * the word. Previews that end in an ellipsis are exempt.
 */
export function findClippedText(scope: Locator): Promise<string[]> {
  return scope.evaluate((root, controlSelector) => {
    const TOLERANCE_PX = 2;
    const SHORT_WORD_PATTERN = /(?<!\S)[a-z]{2,14}(?=[.,?:]?(\s|$))/gi;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ] as const;

    function isClipped(textNode: Text, { overflow, start, end }: (typeof AXES)[number]) {
      const range = new Range();
      // Words only, because the white space at a line break hangs outside the line.
      let boxes = [...textNode.data.matchAll(/\S+/g)].map((match) => {
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return range.getBoundingClientRect();
      });
      for (let view = textNode.parentElement; root.contains(view); view = view.parentElement) {
        const viewBox = view.getBoundingClientRect();
        const overflowMode = getComputedStyle(view)[overflow];
        if (/auto|scroll/.test(overflowMode)) {
          boxes = [viewBox];
        } else if (overflowMode !== 'visible' || view.matches(controlSelector)) {
          const isOutside = (box: DOMRect) =>
            box[start] < viewBox[start] - TOLERANCE_PX || box[end] > viewBox[end] + TOLERANCE_PX;
          if (boxes.some(isOutside)) return true;
        }
      }
      return false;
    }

    function findBrokenWords(textNode: Text) {
      const range = new Range();
      return [...textNode.data.matchAll(SHORT_WORD_PATTERN)].filter((match) => {
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return range.getClientRects().length > 1;
      });
    }

    const defects: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode as Text;
      const element = textNode.parentElement.closest('[dir]') ?? textNode.parentElement;
      const { textOverflow } = getComputedStyle(element);
      const isScreenReaderOnly = element.clientWidth === 1;
      if (
        !element.checkVisibility({ visibilityProperty: true }) ||
        element.closest('[inert], svg, textarea')
      )
        continue;
      if (isScreenReaderOnly || textOverflow === 'ellipsis') continue;
      if (AXES.some((axis) => isClipped(textNode, axis))) {
        defects.push(`"${textNode.data}" is clipped`);
      }
      defects.push(...findBrokenWords(textNode).map(([word]) => `"${word}" wraps inside the word`));
    }
    return defects;
  }, CONTROL_SELECTOR);
}
