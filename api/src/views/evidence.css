/* The summary, findings, remarks, markup and signatures. */
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 10px;
}
.figures div {
  padding: 0.6rem 1rem;
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
}
.figures .primary {
  background: var(--primarySoft);
  color: var(--primary);
}
.figures .warning {
  background: var(--warningSoft);
  color: var(--warning);
}
.figures .danger {
  background: var(--dangerSoft);
  color: var(--danger);
}

.finding + .finding {
  margin-top: 1.2rem;
  border-top: 1px solid var(--line);
}
.finding h3 {
  margin-bottom: 0.25rem;
  color: var(--text);
  font-size: 1.1rem;
}
.number {
  display: block;
  color: var(--danger);
  font-size: 0.82rem;
}
.remark {
  margin: 0.4rem 0;
  padding: 0 0.7rem;
  border-inline-start: 3px solid var(--outline);
}
.task {
  margin: 0.3rem 0;
}
.task small {
  display: inline;
}

/* The drawing fits itself into the frame just as its photo does. */
.picture {
  position: relative;
  display: block;
}
.picture svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.large,
.evidence {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 10px;
  margin-top: 0.6rem;
}
.large img {
  max-height: 30rem;
  aspect-ratio: auto 4 / 3;
}
.evidence {
  grid-template-columns: repeat(auto-fill, 8rem);
}

.checklist tbody {
  border-bottom: 1px solid var(--line);
}
.checklist td {
  border: 0;
}
.more td {
  padding: 0 0 0.55rem;
}

.signatures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  gap: 1.2rem;
}
.signature small {
  display: block;
}
.ink {
  height: 7rem;
  margin-bottom: 0.4rem;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: white;
}
.ink svg {
  width: 100%;
  height: 100%;
}
.void {
  display: grid;
  place-items: center;
  border: 1px dashed var(--danger);
  background: var(--dangerSoft);
  color: var(--danger);
  font-weight: 700;
}

@media screen and (max-width: 599px) {
  .checklist tbody {
    margin-bottom: 10px;
    border: 0;
    border-radius: 16px;
    background: var(--card);
  }
  .checklist tr {
    margin: 0;
  }
  .checklist .more {
    padding-top: 0;
  }
  .checklist .more td:last-child {
    padding: 0;
    color: inherit;
    font-size: 0.92rem;
  }
  .checklist .more td:last-child small::before {
    content: none;
  }
}
