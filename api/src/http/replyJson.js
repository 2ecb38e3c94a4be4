// Writes replies as JSON. The text of a shared record is made once, however many lists hold it.

const KEPT = Symbol('kept JSON');

/** Freezes a record that many requests will share. The place for its JSON is not enumerable, so a changed copy does not inherit it. */
export const shareRecord = (record) => Object.freeze(Object.defineProperty(record, KEPT, { value: { text: undefined } }));

const recordText = (record) => (record?.[KEPT] ? (record[KEPT].text ??= JSON.stringify(record)) : JSON.stringify(record));

class WithExtras {
  constructor(record, extras) {
    this.record = record;
    this.extras = extras;
  }

  toJSON() {
    return Object.assign({}, this.record, this.extras);
  }
}

/** A record as a reply shows it: its own fields, then those of `extras`, which holds at least one and none of the record's. */
export const withExtras = (record, extras) => new WithExtras(record, extras);

const itemText = (item) =>
  item instanceof WithExtras ? `${recordText(item.record).slice(0, -1)},${JSON.stringify(item.extras).slice(1)}` : recordText(item);

const dataText = (data) => (Array.isArray(data) ? `[${data.map(itemText).join(',')}]` : JSON.stringify(data));

/** The body of a success. `rest` holds what a page adds, such as `nextCursor`. */
export const successJson = ({ data = null, ...rest }) => `${JSON.stringify({ ok: true, ...rest }).slice(0, -1)},"data":${dataText(data)}}`;
