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
