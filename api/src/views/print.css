@page {
  margin: 16mm 15mm 18mm;
  @bottom-left {
    color: var(--muted);
    font:
      8pt Arial,
      sans-serif;
  }
  @bottom-right {
    color: var(--muted);
    font:
      8pt Arial,
      sans-serif;
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}

@media print {
  html {
    font-size: 10pt;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  button {
    display: none;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  .column {
    max-width: none;
    padding: 0;
  }
  header {
    padding: 0 0 1rem;
    border-bottom: 2pt solid var(--band);
    background: none;
    color: var(--text);
  }
  .top {
    min-height: 0;
  }
  .overline {
    padding-top: 0;
    color: var(--primary);
  }
  .kind {
    color: var(--muted);
  }
  h1 {
    font-size: 2rem;
  }
  main {
    margin: 0;
    padding-bottom: 0;
  }
  .facts,
  .note,
  .files li,
  img {
    border-radius: 6px;
  }
  .files {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 10px;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  tr:not(.more),
  .signature,
  figure,
  .note,
  .files li,
  footer {
    break-inside: avoid;
  }
  footer {
    break-before: avoid;
  }
}
