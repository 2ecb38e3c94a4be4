* {
  box-sizing: border-box;
  margin: 0;
}
html {
  background: var(--surface);
  color: var(--text);
  font:
    16px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}
body {
  overflow-wrap: anywhere;
}
a {
  color: var(--primary);
  font-weight: 700;
}
small,
.muted,
dt,
th,
footer {
  color: var(--muted);
}
small,
dt,
th,
footer {
  font-size: 0.82rem;
  font-weight: 400;
}
.typed {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
.column {
  max-width: 820px;
  margin: 0 auto;
  padding: 0 16px;
}

header {
  padding: 12px 0 36px;
  background: var(--band);
  color: var(--onBand);
}
.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: 48px;
}
.logo {
  width: auto;
  max-width: 10rem;
  max-height: 3rem;
  aspect-ratio: auto;
  padding: 4px 8px;
  border-radius: 8px;
  background: white;
}
.overline {
  flex: 1 1 10rem;
  padding: 8px 0;
  color: var(--onBandMuted);
  font-weight: 700;
}
h1 {
  font-size: 1.6rem;
  font-weight: 800;
  line-height: 1.2;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
}
.kind {
  margin-left: auto;
  color: var(--onBandMuted);
}
button {
  min-height: 48px;
  margin-bottom: 8px;
  padding: 0 18px;
  border: 0;
  border-radius: 16px;
  background: var(--thumb);
  color: var(--onThumb);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}

main {
  margin-top: -16px;
  padding: 16px 0 40px;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
}
section {
  margin-top: 1.9rem;
}
h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-bottom: 0.6rem;
  font-size: 1.25rem;
}
h3 {
  margin: 1.2rem 0 0.5rem;
  color: var(--primary);
  font-size: 1rem;
}
h2 + h3 {
  margin-top: 0;
}
footer {
  margin-top: 2rem;
  padding-top: 0.8rem;
  border-top: 1px solid var(--line);
}
.notice {
  padding-top: 64px;
  text-align: center;
}
.notice h1 {
  margin-bottom: 8px;
  font-size: 1.25rem;
}

.badge {
  display: inline-block;
  padding: 0.2em 0.75em;
  border-radius: 1em;
  background: var(--mutedSoft);
  color: var(--muted);
  font-size: 0.78rem;
  font-weight: 700;
  white-space: nowrap;
}
.badge.primary {
  background: var(--primarySoft);
  color: var(--primary);
}
.badge.info {
  background: var(--infoSoft);
  color: var(--info);
}
.badge.warning {
  background: var(--warningSoft);
  color: var(--warning);
}
.badge.danger {
  background: var(--dangerSoft);
  color: var(--danger);
}
.late {
  color: var(--danger);
  font-weight: 700;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(9rem, 30%), 1fr));
  gap: 0.8rem 1rem;
  padding: 1rem;
  border-radius: 16px;
  background: var(--card);
}
dd {
  font-weight: 600;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
th,
td {
  padding: 0.55rem 0.8rem 0.55rem 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
  vertical-align: baseline;
}
th {
  padding-top: 0;
}
td small {
  display: block;
}
.tasks th:nth-child(2) {
  width: 7.5rem;
}
.tasks th:nth-child(3) {
  width: 20%;
}
.tasks th:nth-child(4) {
  width: 7.5rem;
}

.checklist th:nth-child(2) {
  width: 34%;
}
.checklist th:nth-child(3) {
  width: 9.5rem;
}
.checklist td:first-child small {
  display: block;
}

.note {
  margin-bottom: 10px;
  padding: 0.75rem 1rem;
  border-radius: 16px;
  background: var(--card);
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 1rem 10px;
}
/* A photo is shown whole. */
img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
  border-radius: 12px;
  background: var(--card);
}
figcaption {
  padding-top: 0.35rem;
  font-size: 0.92rem;
  line-height: 1.3;
}
figcaption small {
  display: block;
  margin-top: 2px;
}

.files {
  padding: 0;
  list-style: none;
}
.photos + .files {
  margin-top: 1rem;
}
.files li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 10px;
  padding: 0.6rem;
  border-radius: 16px;
  background: var(--card);
}
.files a::after {
  position: absolute;
  inset: 0;
  content: '';
}
.files small {
  display: block;
}
.files img,
.ending {
  flex: none;
  width: 3.2rem;
  height: 3.2rem;
  border-radius: 10px;
  object-fit: cover;
}
.ending {
  display: grid;
  place-items: center;
  background: var(--infoSoft);
  color: var(--info);
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}

/* On a phone, each row of a table becomes a card. */
@media screen and (max-width: 599px) {
  .photos {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  table,
  tbody {
    display: block;
  }
  thead,
  td:empty {
    display: none;
  }
  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 6px 12px;
    margin-bottom: 10px;
    padding: 0.75rem 1rem;
    border-radius: 16px;
    background: var(--card);
  }
  td {
    padding: 0;
    border: 0;
    font-size: 0.92rem;
  }
  td:first-child {
    width: 100%;
    font-size: 1rem;
  }
  td + td small {
    display: inline;
  }
  .checklist td:last-child {
    margin-left: auto;
    color: var(--muted);
    font-size: 0.82rem;
  }
  .checklist td:last-child small::before {
    content: '· ';
  }
  .due::before {
    content: 'Due ';
  }
}
