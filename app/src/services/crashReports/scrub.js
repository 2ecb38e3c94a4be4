const SECRETS = [
  // Signed addresses, share links, magic links and searches all travel in addresses.
  [/\b[a-z][a-z\d+.-]{0,15}:\/\/\S+/gi, '[address]'],
  [/[?#&][\w-]+=\S*/g, '[query]'],
  [/[^\s@]{1,64}@[^\s@]+/g, '[e-mail]'],
  // Parsers quote their input, and our own messages quote what people typed.
  [/".*"|“.*”/gs, '[text]'],
  [/[\w-]{32,}(\.[\w-]+)*/g, '[token]'],
];
const LONGEST_TEXT = 2000;

export const scrubText = (text = '') => SECRETS.reduce((clean, [secret, label]) => clean.replace(secret, label), text.slice(0, LONGEST_TEXT));

// In a browser a frame can name the page itself, whose address may hold a token or a search.
const withoutQuery = (address) => address?.replace(/[?#].*/s, '');

const scrubFrame = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename: withoutQuery(filename),
  function: name,
  lineno,
  colno,
  in_app,
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type,
  value: scrubText(value),
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

const HARMLESS_FIELDS = ['event_id', 'timestamp', 'level', 'environment', 'release', 'dist', 'sdk', 'debug_meta', 'tags', 'breadcrumbs'];

/** Builds the report anew from the parts that are known to be safe, so that whatever a later SDK adds is left out. */
export const scrubEvent = (event) => ({
  ...Object.fromEntries(HARMLESS_FIELDS.map((field) => [field, event[field]])),
  platform: 'javascript',
  message: event.message && scrubText(event.message),
  exception: event.exception && { values: event.exception.values?.map(scrubException) },
});
