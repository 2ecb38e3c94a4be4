import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blankDrawing, drawingSchema, extendShape, INKS, isWorthKeeping, markText, renderDrawing, startShape } from '../drawing.js';

const SEEDED = { seed: 7, numRuns: 300 };
const side = fc.integer({ min: 1, max: 20_000 });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const stroke = fc.record({
  type: fc.constantFrom('arrow', 'circle', 'line', 'text'),
  ink: fc.constantFrom(...Object.keys(INKS)),
  through: fc.array(fc.tuple(fraction, fraction), { minLength: 1, maxLength: 8 }),
  typed: fc.string({ unit: 'grapheme', maxLength: 20 }),
});

test('whatever a finger draws is accepted unchanged, and becomes plain numbers with its text inside the picture', () => {
  fc.assert(
    fc.property(side, side, stroke, (width, height, { type, ink, through, typed }) => {
      const blank = blankDrawing({ width, height });
      const [first, ...rest] = through.map(([x, y]) => [Math.round(x * blank.width), Math.round(y * blank.height)]);
      const text = markText.safeParse(`x${typed}`).data ?? 'x';
      const shape = { ...rest.reduce(extendShape, startShape(type, ink, first)), ...(type === 'text' && { text }) };
      const drawing = { ...blank, shapes: [shape] };
      // Devices and signatures compare drawings as JSON.
      assert.equal(JSON.stringify(drawingSchema('Markup').parse(drawing)), JSON.stringify(drawing));

      const { paths, texts } = renderDrawing(drawing);
      assert.equal(paths.length + texts.length, type === 'text' ? 1 : 2);
      for (const { d } of paths) assert.match(d, /^M[-\d. MLQAZ]+$/);
      for (const { box } of texts) assert.ok(box.x >= 0 && box.y >= 0 && box.x + box.width <= blank.width + 2, JSON.stringify(box));
    }),
    SEEDED
  );
});

test('a tap is a dot in a line, and no arrow or circle', () => {
  assert.deepEqual(
    ['line', 'arrow', 'circle'].map((type) => isWorthKeeping(extendShape(startShape(type, 'red', [50, 50]), [52, 51]))),
    [true, false, false]
  );
});
