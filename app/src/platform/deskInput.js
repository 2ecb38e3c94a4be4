// Keys, wheels and hovering pointers belong to the browser.
export const hasPointer = false;
export const watchKeys = () => () => {};
export const watchWheel = () => () => {};
