// On phones the system moves the focus between screens and controls.
export const startShortcuts = () => () => {};
export const takeFocus = () => undefined;
