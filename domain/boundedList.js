import * as z from 'zod';

/** A list whose size is checked before its entries are, so that an oversized one is refused at once. `findExcess` returns the message. */
export const boundedList = (entries, findExcess) =>
  z.preprocess((list, context) => {
    const excess = Array.isArray(list) && findExcess(list);
    if (excess) context.addIssue(excess);
    return list;
  }, entries);
