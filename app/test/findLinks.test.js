import { findLinks } from '../src/utils/findLinks';

test.each([
  ['Ring 020 7946 0958, or +44 (0)161 496 0123.', ['tel:02079460958', 'tel:+441614960123']],
  ['See www.example.com/pump?id=2, (https://example.org/C-0042).', ['https://www.example.com/pump?id=2', 'https://example.org/C-0042']],
  ['Write to ann@example.com', ['mailto:ann@example.com']],
  ['As in C-0042 and c-10001, not AC-0042, C-42 or C-0042-B', [42, 10001]],
  ['On 2027-07-20 at 14:05, 3.5 bar, 12/07/2027, order 4711', []],
  ['javascript:alert(1) data:text/html,x file:///etc teamcase://cases intent://x#Intent;end', []],
])('%s', (text, expected) => {
  const parts = findLinks(text, 'GB');
  expect(parts.flatMap(({ url, refNumber }) => url ?? refNumber ?? [])).toEqual(expected);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
