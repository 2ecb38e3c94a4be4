/** Draws through `points`, each `[x, y]` as fractions of the pad, with the mouse or else with a `finger`. */
export async function drawOn(pad, points, { finger } = {}) {
  const page = pad.page();
  // Waits until the pad is in place and nothing covers it.
  await pad.click({ trial: true });
  const box = await pad.boundingBox();
  const [first, ...rest] = points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  if (finger) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', first);
    for (const point of rest) await touch('touchMove', point);
    return touch('touchEnd');
  }
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

export const SCRAWL = Array.from({ length: 40 }, (_, step) => [
  0.14 + step * 0.018 + Math.cos(step * 0.9) * 0.05,
  0.52 + Math.sin(step * 0.9) * (0.22 - step * 0.004),
]);
