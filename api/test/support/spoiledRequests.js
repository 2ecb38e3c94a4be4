// Generators of requests that are valid but for one thing.
import fc from 'fast-check';

const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const ODD_NUMBERS = ['-1', '0', '1.5', '1e999', '2147483648', '9007199254740993', 'C-999999999'];
const ODD_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
  '2027-07-20T25:00:00Z',
  '1900-01-01T00:00:00+23:59',
];
const ODD_IDS = [UNKNOWN_ID, `${UNKNOWN_ID}0`, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];
const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e', 'İß💥', '\r\nX-Injected: 1', 'x'.repeat(3000), 'é '.repeat(60)],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', `'; DROP TABLE cases; --`, '$1', '%', '\\', '{"a"}', 'none', 'me'],
  ...ODD_NUMBERS,
  ...ODD_DATES,
  ...ODD_IDS,
];
const ODD_VALUES = [null, true, false, -1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, [], [null], [[]], {}, { length: 1 }, { toString: 1 }];
// JSON that JSON.stringify cannot write.
const ODD_JSON = ['1e999', '-0', '{"__proto__":{"role":"owner"}}', '['.repeat(20_000) + ']'.repeat(20_000)];
const ODD_BODIES = ['', '{', '{"a":}', 'null', '[]', '"text"', '7', '\ufeff{}', '{"a":"\\ud800"}', `{"a":"${'x'.repeat(3_000_000)}"}`, ...ODD_JSON];
const BAD_ESCAPES = ['%', '%E0%A4%A', '%ED%A0%80', '%FF', '%2F', '%00'];

const ODD_HEADERS = {
  Authorization: ['', 'Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic ÿ'],
  'X-Member-Id': ['me', UNKNOWN_ID, `${UNKNOWN_ID}, ${UNKNOWN_ID}`],
  'Content-Type': [
    '',
    'text/plain',
    'application/json; charset=latin1',
    'application/json; charset=utf-16',
    'application/json;;=',
    'x/application/json',
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'unknown'],
  'Content-Range': ['bytes 5-1/2', 'bytes 0-0/0', 'bytes */5', `bytes 0-${'9'.repeat(20)}/${'9'.repeat(30)}`],
  Range: ['bytes=9999999-', 'bytes=-0', 'bytes=a-b', 'bytes=0-0,2-2', 'pages=1'],
  Cookie: ['teamcase_refresh=%', 'teamcase_refresh=j:{"toString":1}', '=;;'],
  'X-Forwarded-For': ['', 'nowhere', '::ffff:999.1.1.1', ':::', 'fe80::1%'],
};

const cursorPart = fc.constantFrom(
  ...ODD_DATES,
  ...ODD_IDS,
  '0000-01-01T00:00:00.000Z',
  '2027-01-06T00:00:00.000Z',
  '2027-01-06',
  1,
  -1,
  2 ** 31,
  true,
  null
);
const oddCursor = fc.array(cursorPart, { maxLength: 3 }).map(cursor);
const encode = (text) => encodeURIComponent(text.toWellFormed());
const SLOT = '\u0001slot';

/** The path to every value inside `value`, as lists of keys. */
const pathsIn = (value) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);

function withValueAt(body, path, json) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = json === undefined ? undefined : SLOT;
  return JSON.stringify(copy).replace(JSON.stringify(SLOT), () => json);
}

/**
 * Generates functions that each return the part of `example` to replace. `ids` are those of real records: one of the wrong kind gets
 * past a schema and reaches the database.
 */
export function spoilersOf(route, example, ids) {
  const text = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) }, fc.constantFrom(...ids), fc.string({ unit: 'binary' }));
  const inAddress = fc.oneof({ weight: 5, arbitrary: text.map(encode) }, fc.constantFrom(...BAD_ESCAPES));
  const value = fc.oneof({ weight: 3, arbitrary: text }, fc.constantFrom(undefined, ...ODD_VALUES), fc.jsonValue({ maxDepth: 2 }));
  const json = fc.oneof({ weight: 12, arbitrary: value.map((odd) => JSON.stringify(odd)) }, fc.constantFrom(...ODD_JSON));
  const spoilers = [];
  const add = (weight, choices, odd, spoil) => {
    if (choices.length === 0) return;
    const arbitrary = fc.tuple(fc.constantFrom(...choices), odd).map(
      ([choice, drawn]) =>
        () =>
          spoil(choice, drawn)
    );
    spoilers.push({ weight, arbitrary });
  };

  const headers = Object.entries(ODD_HEADERS).flatMap(([name, values]) => values.map((odd) => ({ [name]: odd })));
  add(2, headers, fc.constant(), (header) => ({ headers: { 'X-Token-Storage': header.Cookie ? 'cookie' : '', ...header } }));

  // An empty or dotted segment would make it another route's address.
  const segment = inAddress.filter((odd) => !/^\.*$/.test(odd));
  add(2, Object.keys(example.params ?? {}), segment, (name, odd) => ({ params: { ...example.params, [name]: odd } }));

  const queryNames = Object.keys(route.query?.shape ?? {});
  const withQuery = (name, pairs) => {
    const others = new URLSearchParams(example.query);
    others.delete(name);
    return { query: `${others}&${pairs}` };
  };
  add(6, queryNames, inAddress, (name, odd) => withQuery(name, `${name}=${odd}`));
  add(1, queryNames, inAddress, (name, odd) => withQuery(name, `${name}=${odd}&${name}=1&${name}[a]=1`));
  add(3, route.paged ? ['cursor'] : [], oddCursor, (name, odd) => withQuery(name, `${name}=${odd}`));

  const bodyPaths = route.body ? [...pathsIn(example.body), ...Object.keys(route.body.shape ?? {}).map((name) => [name])] : [];
  add(12, bodyPaths, json, (path, odd) => ({ body: withValueAt(example.body ?? {}, path, odd) }));
  add(2, route.method === 'GET' ? [] : ODD_BODIES, fc.constant(), (body) => ({ body }));

  return fc.oneof(...spoilers);
}
