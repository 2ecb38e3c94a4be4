// Dates as spreadsheets and people write them.
import { wallClock } from '../dates.js';
import { DATE_ORDER_LABELS } from '../imports.js';
import { fold } from '../typedText.js';

const ORDERS = Object.keys(DATE_ORDER_LABELS);
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'];
const LONGEST = 60;
const DAY_MS = 24 * 3600_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
// A year of two digits is in this century up to here.
const LAST_SHORT_YEAR = 49;

const TIME = /(?:t|,? +(?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? *([ap])?(?:\.?m\.?)? *(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
// "March 10-12", whose second number would pass for a year.
const SPAN_OF_DAYS = /\p{L}\.? +\d\d?(st|nd|rd|th)? *[-–/&+] *\d\d(st|nd|rd|th)?$/u;
// "08:00-16:00", whose end would pass for an offset.
const SPAN_OF_HOURS = /( (\d\d?):\d\d)-(\d\d):\d\d$/;

const namesOf = (options, dates) =>
  LANGUAGES.flatMap((language) => {
    const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return dates.map((date, index) => [fold(formatter.format(date)), index + 1]);
  });
const dayOf2001 = (month, day) => Date.UTC(2001, month, day);
const MONTHS = namesOf(
  { month: 'long' },
  Array.from({ length: 12 }, (_, month) => dayOf2001(month, 1))
);
const WEEKDAYS = namesOf(
  { weekday: 'long' },
  Array.from({ length: 7 }, (_, day) => dayOf2001(0, day))
);

const startingWith = (names, word) => (word.length < 3 ? [] : [...new Set(names.flatMap(([name, number]) => (name.startsWith(word) ? number : [])))]);
const two = (number) => String(number).padStart(2, '0');

function plainDateOf(yearText, month, day) {
  if (![2, 4].includes(yearText.length) || day.length > 2) return null;
  const year = yearText.length === 4 ? Number(yearText) : Number(yearText) + (yearText <= LAST_SHORT_YEAR ? 2000 : 1900);
  const date = `${year}-${two(month)}-${two(day)}`;
  const moment = Date.parse(date);
  return year >= 1900 && year < 3000 && !Number.isNaN(moment) && new Date(moment).toISOString().startsWith(date) ? date : null;
}

function readDay(text, order) {
  if (/^\d{8}$/.test(text)) return plainDateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const parts = text.replace(/(\d)(st|nd|rd|th|er)\b|\b(of|de)\b|[年月日]/g, '$1 ').match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length === 4 && startingWith(WEEKDAYS, parts[0]).length > 0) parts.shift();
  if (parts.length !== 3) return null;
  const numbers = parts.filter((part) => /^\d/.test(part));
  if (numbers.length === 3) {
    const at = (letter) => parts[(parts[0].length === 4 ? 'ymd' : order).indexOf(letter)];
    return plainDateOf(at('y'), at('m'), at('d'));
  }
  // No date ends with its month's name: "10-12 March" is a span of days too.
  if (!numbers.includes(parts[2]) || SPAN_OF_DAYS.test(text)) return null;
  const months = numbers.length === 2 ? startingWith(MONTHS, parts.find((part) => !numbers.includes(part)) ?? '') : [];
  const [day, year] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  return months.length === 1 ? plainDateOf(year, months[0], day) : null;
}

/** `{ date, time?, offset? }`, or null for what is no date in this order. */
export function readDate(typed, order) {
  if (typed.length > LONGEST) return null;
  const text = fold(typed)
    .trim()
    .replace(SPAN_OF_HOURS, (whole, start, first, last) => (Number(last) > Number(first) ? start : whole));
  // A spreadsheet's count of days, where the cell has lost its format.
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    const [date, time] = new Date(SPREADSHEET_DAY_ZERO + seconds * 1000).toISOString().slice(0, 19).split('T');
    return text.length > 5 ? { date, time } : { date };
  }
  const [clock, hours, minutes, seconds = 0, half, zone] = TIME.exec(text) ?? [''];
  const date = readDay(text.slice(0, text.length - clock.length), order);
  if (!date || !clock) return date && { date };
  if (hours > (half ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const time = `${two(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours)}:${minutes}:${two(seconds)}`;
  if (!zone) return time === '00:00:00' ? { date } : { date, time };
  const offset = /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(3).replace(':', '') || '00'}` : 'Z';
  return Number.isNaN(Date.parse(`${date}T${time}${offset}`)) ? null : { date, time, offset };
}

/** `{ order }` where these dates settle it, and otherwise `{ example, readings }`, which is the question to ask. */
export function findDateOrder(texts) {
  const readings = [...new Set(texts)].map((text) => ({ text, ...Object.fromEntries(ORDERS.map((one) => [one, readDate(text, one)?.date])) }));
  const dates = readings.filter((reading) => ORDERS.some((order) => reading[order]));
  const fitting = ORDERS.filter((order) => dates.every((reading) => reading[order]));
  const orders = fitting.length > 0 ? fitting : ORDERS;
  const waysToRead = (reading) => new Set(orders.flatMap((order) => reading[order] ?? [])).size;
  const doubtful = dates.find((reading) => waysToRead(reading) > 1) ?? (fitting.length === 0 && dates.find((reading) => !reading.dmy));
  if (!doubtful) return { order: orders[0] };
  const offered = orders.filter((order) => dates.some((reading) => reading[order] && !ORDERS.every((other) => reading[other] === reading[order])));
  return { example: doubtful.text, readings: offered.map((order) => ({ order, date: doubtful[order] ?? null })) };
}

/** A day without a time becomes its noon, which is the same day for colleagues in other time zones. */
export function momentOf({ date, time = '12:00:00', offset }, timeZone) {
  if (offset) return Date.parse(`${date}T${time}${offset}`);
  const asUtc = Date.parse(`${date}T${time}Z`);
  function ahead(moment) {
    const clock = wallClock(timeZone, moment);
    return Date.parse(`${clock.date}T${clock.time}Z`) - Math.floor(moment / 60_000) * 60_000;
  }
  // The second look allows for a change of the clocks between the two moments.
  return asUtc - ahead(asUtc - ahead(asUtc));
}

/** The zone that a heading of the case export names, as in "Created (Europe/Berlin)". */
export function timeZoneIn(heading) {
  const [, timeZone] = /\((UTC|\w+\/[\w/+-]+)\)$/.exec(heading) ?? [];
  try {
    return timeZone && new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}
