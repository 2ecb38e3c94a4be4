// A drawing is a photo's markup or a signature: `{ width, height, shapes }`, in whole units of the upright, uncropped picture.
// A shape's `points` are x, y, x, y…: an arrow's tail and tip, two corners of a circle's box, the middle of a text, or all of a line.
import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { oneOf, requiredText } from './fields.js';

export const DRAWING_LIMITS = { edge: 1000, shapes: 200, points: 5000, text: 60 };

/** Each ink has an `edge` that contrasts with it, so that a mark shows on any photo. */
export const INKS = {
  red: { label: 'Red', color: '#e5191d', edge: '#ffffff' },
  yellow: { label: 'Yellow', color: '#ffd600', edge: '#14181f' },
  white: { label: 'White', color: '#ffffff', edge: '#14181f' },
  black: { label: 'Black', color: '#14181f', edge: '#ffffff' },
};

export const MARKUP_INK = 'red';
export const SIGNATURE_INK = 'black';

const POINTS_OF_TYPE = { arrow: 2, circle: 2, text: 1, line: null };

const wholeNumber = (label, least) => {
  const message = `${label} must be a whole number from ${least} to ${DRAWING_LIMITS.edge}.`;
  return z.int(message).min(least, message).max(DRAWING_LIMITS.edge, message);
};

const hasItsPoints = ({ type, points: { length } }) => length > 0 && length % 2 === 0 && [null, length / 2].includes(POINTS_OF_TYPE[type]);

export const markText = requiredText('Text', DRAWING_LIMITS.text).overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' '));

const shapeSchema = z
  .object(
    {
      type: oneOf('Shape', Object.keys(POINTS_OF_TYPE)),
      ink: oneOf('Ink', Object.keys(INKS)),
      points: z.array(wholeNumber('A coordinate', 0), 'Points must be a list of coordinates.'),
      text: markText.optional(),
    },
    'A shape must have a type, an ink and points.'
  )
  .refine(hasItsPoints, 'An arrow or a circle takes two points, a text one and a line at least one, each as an x and a y.')
  .refine(({ type, text }) => (type === 'text') === (text !== undefined), 'A text shape needs its text, and no other shape takes one.');

/** Why these shapes are too much for one drawing, or false. */
export function excessOf(shapes) {
  if (shapes.length > DRAWING_LIMITS.shapes) return `A drawing can have at most ${DRAWING_LIMITS.shapes} marks.`;
  const points = shapes.reduce((sum, shape) => sum + (shape?.points?.length ?? 0) / 2, 0);
  return points > DRAWING_LIMITS.points && `A drawing can have at most ${DRAWING_LIMITS.points} points.`;
}

export const drawingSchema = (label) =>
  z.object(
    {
      width: wholeNumber('Width', 1),
      height: wholeNumber('Height', 1),
      shapes: boundedList(z.array(shapeSchema, 'Shapes must be a list.').min(1, `${label} is empty.`), excessOf),
    },
    `${label} must be a drawing, with a width, a height and shapes.`
  );

/** An empty drawing in the proportions of a picture. */
export function blankDrawing({ width, height }) {
  const scaled = (side) => Math.max(1, Math.round((side / Math.max(width, height)) * DRAWING_LIMITS.edge));
  return { width: scaled(width), height: scaled(height), shapes: [] };
}

// In units. A line needs no point at every pixel, and an arrow or circle this small was a slip of the finger.
const LEAST_STEP = 4;
const LEAST_SIZE = 15;

export const startShape = (type, ink, point) => ({ type, ink, points: POINTS_OF_TYPE[type] === 2 ? [...point, ...point] : point });

/** The shape once the finger that draws it has moved to this point. */
export function extendShape(shape, [x, y]) {
  const { type, points } = shape;
  if (type !== 'line') return { ...shape, points: [...points.slice(0, -2), x, y] };
  return Math.hypot(x - points.at(-2), y - points.at(-1)) < LEAST_STEP ? shape : { ...shape, points: [...points, x, y] };
}

export const isWorthKeeping = ({ type, points: [x, y, otherX, otherY] }) =>
  POINTS_OF_TYPE[type] !== 2 || Math.hypot(otherX - x, otherY - y) >= LEAST_SIZE;

const round = (number) => Math.round(number * 10) / 10;
const step = (command, ...numbers) => command + numbers.map(round).join(' ');

const PATHS = {
  arrow([tailX, tailY, x, y], weight) {
    const back = Math.atan2(tailY - y, tailX - x);
    const length = Math.min(weight * 7, Math.hypot(tailX - x, tailY - y) / 2);
    const barb = (turn) => [x + length * Math.cos(back + turn), y + length * Math.sin(back + turn)];
    return step('M', tailX, tailY) + step('L', x, y) + step('M', ...barb(0.5)) + step('L', x, y) + step('L', ...barb(-0.5));
  },
  circle([left, top, right, bottom]) {
    const radii = [right - left, bottom - top].map((side) => Math.max(1, Math.abs(side) / 2));
    const middle = (top + bottom) / 2;
    return `${step('M', left, middle)}${step('A', ...radii, 0, 1, 0, right, middle)}${step('A', ...radii, 0, 1, 0, left, middle)}Z`;
  },
  // Curves between the middles of its pieces hide that a finger is only sampled now and then.
  line(points) {
    let path = step('M', points[0], points[1]);
    for (let at = 2; at < points.length - 2; at += 2) {
      const [x, y, nextX, nextY] = points.slice(at, at + 4);
      path += step('Q', x, y, (x + nextX) / 2, (y + nextY) / 2);
    }
    // Not every renderer draws a dot for a line without length.
    return path + step('L', points.at(-2) + (points.length === 2 ? 0.1 : 0), points.at(-1));
  },
};

const between = (least, value, most) => Math.max(least, Math.min(value, most));

// No font is at hand, so this is a generous guess, in ems.
const emsOf = (text) =>
  [...text].reduce((sum, letter) => sum + (/[MWmw@%\u1100-\u{10ffff}]/u.test(letter) ? 1 : /\p{Lu}/u.test(letter) ? 0.76 : 0.6), 0.6);

/** A label shrinks and moves as far as it must to stay inside the picture. */
function placeText({ text, ink, points: [atX, atY] }, drawing, weight) {
  const ems = emsOf(text);
  const fontSize = round(Math.min(weight * 6.5, drawing.width / ems));
  const [width, height] = [round(ems * fontSize), round(fontSize * 1.5)];
  const [left, top] = [between(0, atX - width / 2, drawing.width - width), between(0, atY - height / 2, drawing.height - height)];
  const box = { x: round(left), y: round(top), width, height, fill: INKS[ink].color };
  return { text, x: round(left + width / 2), y: round(top + fontSize * 1.1), fontSize, fill: INKS[ink].edge, box };
}

/**
 * What to draw in a view box of `width` by `height`: first `paths`, unfilled, with round caps and joins, and then each of `texts` on its
 * `box`, centred on `x` with its baseline at `y`.
 */
export function renderDrawing(drawing) {
  const { width, height, shapes } = drawing;
  const weight = round((width + height) / 220);
  const lines = shapes.filter(({ type }) => type !== 'text').map(({ type, ink, points }) => ({ d: PATHS[type](points, weight), ...INKS[ink] }));
  // All edges lie under all lines, so that crossing strokes join.
  const paths = [
    ...lines.map(({ d, edge }) => ({ d, stroke: edge, strokeWidth: round(weight * 1.5) })),
    ...lines.map(({ d, color }) => ({ d, stroke: color, strokeWidth: weight })),
  ];
  return { width, height, paths, texts: shapes.filter(({ type }) => type === 'text').map((shape) => placeText(shape, drawing, weight)) };
}
