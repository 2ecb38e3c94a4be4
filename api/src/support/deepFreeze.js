// Freezing a Date does not stop its setters.
class FrozenDate extends Date {}
for (const name of Object.getOwnPropertyNames(Date.prototype).filter((method) => method.startsWith('set'))) {
  FrozenDate.prototype[name] = () => {
    throw new TypeError('Cannot change a frozen date');
  };
}

/** Freezes plain data to any depth, and returns it. */
export function deepFreeze(data) {
  if (Object.isFrozen(data)) return data;
  for (const name of Object.keys(data)) {
    if (data[name] instanceof Date) data[name] = new FrozenDate(data[name]);
    else if (typeof data[name] === 'object') deepFreeze(data[name]);
  }
  return Object.freeze(data);
}
