const DOUBLE_TAP_MS = 600;

let last = {};

/** For a control that toggles, where the second half of a double tap would undo the first. `target` names the control. */
export function isSecondTap(target) {
  const now = performance.now();
  const isSecond = last.target === target && now - last.at < DOUBLE_TAP_MS;
  if (!isSecond) last = { target, at: now };
  return isSecond;
}
