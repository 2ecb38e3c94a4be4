// Lays out reportModel.js's model as a PDF, as case.hbs does as a page.
#import "parts.typ": *
#let report = json("/report.json")
#let case = report.case

#set document(title: case.refCode + " " + case.title, author: report.organisation)
#set text(font: json("/fonts.json"), size: 9.5pt, fill: color("text"), lang: "en", hyphenate: false)
#set par(leading: 0.75em, spacing: 0.75em)
#set page(paper: "a4", margin: (x: 16mm, top: 16mm, bottom: 20mm), footer: small(columns-of(
  (1fr, auto),
  [#inline(report.organisation) · #case.refCode#if report.internal [ · Internal]],
  context [Page #counter(page).display() of #counter(page).final().first()],
)))
#show heading.where(level: 1): set text(size: 14pt)
#show heading.where(level: 2): set text(size: 10.5pt, fill: color("primary"))
#show heading.where(level: 2): set block(above: 6mm, below: 3mm)

#let follow-up(item) = {
  when(item, "remark", remark => block(
    above: 3mm,
    inset: (left: 3mm, y: 0.6mm),
    stroke: (left: 1.5pt + color("outline")),
    typed(remark),
  ))
  for task in each(item, "tasks") {
    block(above: 3mm)[#text(fill: color("muted"))[Task:] #inline(task.title) #h(1mm) #badge(task.status) #h(1mm) #small(inline(task.details))]
  }
}

// The letterhead and the case
#block(inset: (bottom: 4mm), below: 7mm, stroke: (bottom: 1.5pt + color("band")), columns-of(
  (1fr, auto),
  align: horizon,
  grid(
    columns: 2,
    when(report, "logo", logo => pad(right: 4mm, image(logo.path, ..fitted(logo, 50mm, 15mm), alt: report.organisation))),
    text(size: 12pt, weight: "bold", fill: color("primary"), inline(report.organisation)),
  ),
  align(right)[*#report.kind* \ #small[#case.refCode · #report.date]],
))
#text(size: 20pt, weight: "bold", par(leading: 0.5em, inline(case.title)))
#block(above: 5mm, below: 5mm, report.badges.map(badge).join(h(2mm)))
#block(fill: color("card"), inset: 4mm, radius: 2mm, columns-of(
  (1fr,) * 3,
  row-gutter: 4mm,
  ..report.facts.map(fact => small(fact.label) + parbreak() + inline(fact.value)),
))
#when(case, "description", description => section[Description] + typed(description))

#when(report, "summary", summary => {
  section[Summary]
  block(breakable: false, grid(columns: (1fr,) * summary.len(), column-gutter: 3mm, ..summary.map(figure => {
    let (ink, ground) = if figure.tone == "muted" { ("text", "card") } else { (figure.tone, figure.tone + "Soft") }
    let value = text(size: 10.5pt, weight: "bold", fill: color(ink), figure.value)
    block(width: 100%, fill: color(ground), inset: 3mm, radius: 2mm, small(figure.label) + parbreak() + value)
  })))
})

#for finding in report.findings {
  let photos = each(finding, "photos")
  // The words stay with their first photos.
  together(above: 7mm, sticky: photos != (), {
    block(sticky: true, text(size: 8pt, weight: "bold", fill: color("danger"))[Finding #finding.number])
    block(sticky: true, above: 2mm, text(size: 12pt, weight: "bold", inline(finding.label)))
    block(above: 3mm, {
      when(finding, "answer", answer => strong(inline(answer)) + h(2mm))
      badge(finding.badge) + h(2mm) + small(inline(finding.details))
    })
    follow-up(finding)
  })
  figures(photos, if photos.len() == 1 { 1 } else { 2 }, 90mm)
}

#when(report, "checklist", checklist => {
  let widths = (1fr, 52mm, 38mm)
  section([Checklist: #inline(checklist.name)], aside: checklist.summary)
  for part in checklist.sections {
    subsection(part, "title")
    column-titles(widths, [Item], [Answer], [Answered by])
    for item in part.items {
      together(..ruled, {
        block(sticky: get(item, "hasMore") != none, breakable: false, columns-of(
          widths,
          strong(inline(item.label)) + when(item, "range", range => block(above: 0.6em, small[Allowed: #inline(range)])),
          {
            when(item, "answer", answer => inline(answer) + h(2mm, weak: true))
            when(item, "badge", badge)
            when(item, "finding", number => block(above: 2mm, small[See finding #number]))
          },
          when(item, "answeredBy", inline) + small-line(item, "answeredAt"),
        ))
        when(item, "longAnswer", answer => block(above: 3mm, typed(answer)))
        follow-up(item)
        when(item, "photos", photos => block(above: 3mm, photos.map(photo => picture(photo, 42mm, 31mm)).join(h(2mm, weak: true))))
      })
    }
  }
})

#when(report.tasks, "rows", tasks => {
  let widths = (1fr, 24mm, 36mm, 24mm)
  section([Tasks], aside: report.tasks.summary)
  column-titles(widths, [Task], [Status], [Assignee], [Due])
  for task in tasks {
    let row = columns-of(
      widths,
      strong(inline(task.title)) + for mark in task.marks { h(2mm, weak: true) + badge(mark) },
      badge(task.status) + when(task, "completedOn", day => block(above: 2mm, small(day))),
      when(task, "assignee", inline),
      get(task, "due") + if task.overdue { block(above: 0.6em, text(size: 8pt, weight: "bold", fill: color("danger"))[Overdue]) },
    )
    if get(task, "notes") == none { block(breakable: false, ..ruled, row) } else {
      together(..ruled, row + block(above: 2mm, text(fill: color("muted"), typed(task.notes))))
    }
  }
})

#when(report, "notes", notes => {
  section[Notes]
  for note in notes {
    together(fill: color("card"), inset: 3.5mm, radius: 2mm, spacing: 2.5mm, {
      block(sticky: true, below: 2.5mm, strong(when(note, "author", inline)) + h(2mm) + small(inline(note.details)))
      typed(note.body)
    })
  }
})

#when(report.media, "groups", groups => {
  section([Photos and files], aside: report.media.summary)
  for group in groups {
    subsection(group, "name")
    figures(group.photos, report.perRow, 130mm / report.perRow)
    for file in group.others {
      together(..ruled, {
        strong(inline(file.fileName))
        when(file, "caption", typed)
        block(above: 0.6em, small(inline(file.size + " · " + file.details)))
      })
    }
  }
})

#let signature(it) = {
  let (width, height) = ((page-width - gap) / 2, 28mm)
  let frame = block.with(width: width, height: height, radius: 2mm, below: 3mm)
  let stands = get(it, "standing") == none
  if stands {
    frame(stroke: 0.5pt + color("outline"), align(center + horizon, drawing(it.drawing, fitted(it.drawing, width, height - 2mm))))
  } else {
    let stamp = text(size: 13pt, weight: "bold", fill: color("danger"), it.standing)
    frame(fill: color("dangerSoft"), stroke: (paint: color("danger"), dash: "dashed"), align(center + horizon, stamp))
  }
  [#(if stands { strong } else { strike })(inline(it.name)) · #it.role]
  small-line(it, "signed")
  block(above: 0.6em, text(size: 8pt, fill: color(if stands { "muted" } else { "danger" }), inline(it.remark)))
}

#when(report, "signatures", signatures => {
  section[Signatures]
  for row in signatures.chunks(2) { together(below: 6mm, grid(columns: (1fr, 1fr), column-gutter: gap, ..row.map(signature))) }
})

#block(above: 6mm, small(report.closing))
#when(sys.inputs, "warning", warning => text(size: 8pt, weight: "bold", fill: color("danger"), warning))
