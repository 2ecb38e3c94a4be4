// Names inside a ZIP, which has to unpack alike on Windows, macOS and Linux.

// Path separators, what Windows refuses, control characters, and the marks that reverse text and so disguise an ending.
const UNSAFE = /[<>:"/\\|?*\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$))/i;
const ENDING = /^(.+?)(\.[a-z0-9]{1,8})?$/is;
// A file system takes 255 bytes. This leaves room for the number, the ending and macOS's longer spelling of accents.
const LONGEST_STEM_BYTES = 120;

const trim = (name) => name.replace(/^[\s.]+|[\s.]+$/g, '');
const shorten = (stem) => stem.slice(0, new TextEncoder().encodeInto(stem, new Uint8Array(LONGEST_STEM_BYTES)).read);

// Names that any file system takes for the same have the same key: "É" and "é", "ß" and "SS".
const keyOf = (name) => name.normalize('NFKD').toLowerCase().toUpperCase().normalize('NFKD');

/** For one folder: a function that turns each name that it is given into a safe one that it has not returned before. */
export function createNamer() {
  const timesAsked = new Map();
  return (typed) => {
    const [, longStem, ending = ''] = ENDING.exec(trim(typed.toWellFormed().normalize('NFC').replace(UNSAFE, '_')) || 'unnamed');
    const stem = trim(shorten(longStem)).replace(WINDOWS_DEVICE, '_');
    const key = keyOf(stem + ending);
    let name = stem + ending;
    while (timesAsked.has(keyOf(name))) {
      timesAsked.set(key, timesAsked.get(key) + 1);
      name = `${stem} (${timesAsked.get(key)})${ending}`;
    }
    timesAsked.set(keyOf(name), 1);
    return name;
  };
}
