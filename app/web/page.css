html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--band);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A dark ring with a light one inside shows on every ground, and drawn inwards no scrolling parent clips it. */
:focus-visible:not([tabindex='-1']) {
  outline: 2px solid var(--text) !important;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--surface);
}

:is(input, textarea):focus-visible:not([tabindex='-1']) {
  outline-color: var(--primary) !important;
  box-shadow: none;
}

[tabindex='-1'] {
  outline: none;
}

/* A middle grey shows on light and dark grounds alike, and as an image it lies over the control's own colour. */
@media (hover: hover) {
  [data-press-surface]:not([aria-disabled='true']):hover {
    background-image: linear-gradient(rgb(128 128 128 / 12%) 0 100%);
  }
}

[data-press-surface]:not([aria-disabled='true']):active {
  background-image: linear-gradient(rgb(128 128 128 / 30%) 0 100%);
}

/* Every View is a layer of its own to paint. Where hundreds lie side by side and none overlaps, they need not be. */
[data-flat] * {
  position: static !important;
  z-index: auto !important;
}
