// A phone has no player in the app, and so takes no frames: its videos get theirs from the first browser that shows them.
export const frameOf = null;
