import assert from 'node:assert/strict';
import { test } from 'node:test';
import { darkColors, lightColors } from '../palette.js';

// As WCAG 2 defines it.
function luminance(hex) {
  const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const [red, green, blue] = channels.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['primary', 'muted', 'danger', 'warning', 'info'];
const BANDS = ['band', 'bandDeep', 'archivedBand', 'archivedBandDeep'];
const GROUNDS = {
  ...Object.fromEntries(TONES.map((tone) => [tone, ['surface', 'card', `${tone}Soft`]])),
  text: ['surface', 'card', ...TONES.map((tone) => `${tone}Soft`)],
  onBand: BANDS,
  onBandMuted: BANDS,
  onThumb: ['thumb'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onAmber: ['amber'],
  onInverse: ['inverse'],
  inverseAction: ['inverse'],
  onViewer: ['viewer'],
};

for (const [scheme, colors] of Object.entries({ light: lightColors, dark: darkColors })) {
  test(`text and outlines meet WCAG AA on every ${scheme} ground that they are used on`, () => {
    for (const [text, grounds] of Object.entries(GROUNDS)) {
      for (const ground of grounds) assert.ok(contrast(colors[text], colors[ground]) >= 4.5, `${text} on ${ground}`);
    }
    for (const ground of ['surface', 'card']) assert.ok(contrast(colors.outline, colors[ground]) >= 3, `outline on ${ground}`);
  });
}
