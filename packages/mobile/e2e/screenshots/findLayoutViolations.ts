// Both functions run in the browser, so they reference nothing outside themselves.

/** Describes each control without a role, a name or a 44-point target. */
export function findControlViolations(root: Element) {
  const minTargetSize = 44;
  const controls = root.querySelectorAll<HTMLElement>(
    ':is(a, button, input, [tabindex="0"], [aria-disabled]):not([aria-hidden="true"] *)'
  );
  const violations: string[] = [];
  for (const control of controls) {
    if (!control.checkVisibility()) {
      continue;
    }
    const { offsetWidth, offsetHeight } = control;
    const name = control.ariaLabel ?? control.innerText.trim();
    if (!name) {
      violations.push(`${control.outerHTML.slice(0, 200)} has no name`);
    }
    if (!control.matches('a, button, input, [role]')) {
      violations.push(`"${name}" has no role`);
    }
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      violations.push(`"${name}" is ${offsetWidth}x${offsetHeight}`);
    }
  }
  return violations;
}

/** Describes each text or control that is wider than its own box or an ancestor's. */
export function findOverflowViolations(root: Element) {
  const tolerance = 1;
  const violations: string[] = [];
  // react-native-web sets `dir` on every text and text input.
  for (const element of root.querySelectorAll('[dir="auto"], [tabindex="0"]')) {
    if (!element.checkVisibility()) {
      continue;
    }
    const { left, right } = element.getBoundingClientRect();
    const canTruncate =
      element.matches('input') ||
      getComputedStyle(element).textOverflow === 'ellipsis';
    let overflow = canTruncate ? 0 : element.scrollWidth - element.clientWidth;
    for (
      let ancestor = element.parentElement;
      ancestor && root.contains(ancestor);
      ancestor = ancestor.parentElement
    ) {
      const bounds = ancestor.getBoundingClientRect();
      if (bounds.width > 0) {
        overflow = Math.max(overflow, bounds.left - left, right - bounds.right);
      }
    }
    if (overflow > tolerance) {
      violations.push(`"${element.textContent}" overflows by ${overflow}`);
    }
  }
  return violations;
}
