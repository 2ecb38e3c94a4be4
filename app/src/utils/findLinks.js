import { findPhoneNumbersInText } from 'libphonenumber-js';
import { LinkifyIt } from 'linkify-it';

// Without these two it knows only http, https and mailto, so no text can open another app or run a script.
const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

const deviceCountry = /-([A-Z]{2})\b/.exec(new Intl.DateTimeFormat().resolvedOptions().locale)?.[1];

const addresses = (text) =>
  (linkify.match(text) ?? []).map(({ index, lastIndex, schema, raw, url }) => ({ from: index, to: lastIndex, url: schema ? url : `https://${raw}` }));

function phoneNumbers(text, country) {
  return findPhoneNumbersInText(text, country).map(({ startsAt: from, endsAt: to, number }) => {
    const typed = text.slice(from, to);
    // A phone's language need not be that of the country it is in, so a number is never given a prefix that nobody wrote.
    return { from, to, url: typed.includes('+') || number.ext ? `tel:${number.number}` : `tel:${typed.replace(/\D/g, '')}` };
  });
}

const references = (text) =>
  [...text.matchAll(/(^|[^\w-])C-(\d{4,9})(?![\w-])/gi)].map(({ 0: whole, 1: before, 2: digits, index }) => ({
    from: index + before.length,
    to: index + whole.length,
    refNumber: Number(digits),
  }));

/**
 * Cuts a text into `{ text }` parts, of which some also have a `url` or a case's `refNumber`. A phone number without a country code is
 * recognised by the rules of `country`.
 */
export function findLinks(text, country = deviceCountry) {
  const spans = [...addresses(text), ...references(text), ...phoneNumbers(text, country)];
  const parts = [];
  let end = 0;
  for (const { from, to, ...target } of spans.sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (from < end) continue;
    parts.push({ text: text.slice(end, from) }, { text: text.slice(from, to), ...target });
    end = to;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text);
}
