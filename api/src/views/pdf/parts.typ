// The pieces that report.typ is laid out with. Users' text only ever arrives as a string, which Typst never reads as markup or code.
#let colors = json("/colors.json")
#let color(name) = rgb(colors.at(name))
#let page-width = 178mm
#let gap = 5mm

/// A field of the model, or none where it is missing or empty.
#let get(record, name) = {
  let value = record.at(name, default: none)
  if value not in (false, "", ()) { value }
}
#let each(record, name) = if get(record, name) == none { () } else { record.at(name) }
#let when(record, name, draw) = if get(record, name) != none { draw(record.at(name)) }

// A serial number or an address that is too long for its column may break anywhere. Scripts without spaces have their own rules.
#let unbroken = regex("[^\s\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]{24,}")
#let breaking(words) = if words.contains(unbroken) {
  // An empty box leaves nothing in copied text, but would part Arabic letters.
  show unbroken: run => run.text.clusters().join(if run.text.contains(regex("\p{Arabic}")) { sym.zws } else { box() })
  words
} else { words }

#let from-the-right = regex("[\p{Arabic}\p{Hebrew}]")
#let starts-at-right = regex("^\P{L}*[\p{Arabic}\p{Hebrew}]")

/// Typed text within a line, which keeps its own direction.
#let inline(words) = if words.contains(from-the-right) [\u{2068}#breaking(words)\u{2069}] else { breaking(words) }

/// Typed text as paragraphs, each in the direction of its first letter.
#let typed(words) = for line in words.split(regex("\r\n|[\r\n\u{2028}\u{2029}]")) {
  set text(dir: if line.contains(starts-at-right) { rtl } else { ltr })
  block(width: 100%, spacing: 0.75em, if line.trim() == "" { v(0.4em) } else { breaking(line) })
}

#let small(body) = text(size: 8pt, weight: "regular", fill: color("muted"), body)
#let small-line(record, name) = when(record, name, words => block(above: 0.6em, small(inline(words))))

#let badge(it) = box(
  fill: color(it.tone + "Soft"),
  inset: (x: 5pt),
  outset: (y: 3pt),
  radius: 7pt,
  text(size: 8pt, weight: "bold", fill: color(it.tone), it.label),
)

/// Stays on one page, unless it is long: then nothing may be cut off, and no page left half empty.
#let together(body, ..style) = context block(
  width: 100%,
  breakable: measure(body, width: page-width).height > 7cm,
  ..style,
  body,
)

#let section(title, aside: none) = block(above: 9mm, below: 3.5mm, sticky: true, grid(
  columns: (1fr, auto),
  column-gutter: gap,
  align: bottom,
  heading(title), small(aside),
))

#let subsection(record, name) = when(record, name, title => heading(level: 2, inline(title)))

#let ruled = (spacing: 0pt, inset: (y: 2.4mm), stroke: (bottom: 0.5pt + color("line")))
#let columns-of(widths, ..cells) = grid(columns: widths, column-gutter: 4mm, ..cells)
#let column-titles(widths, ..titles) = block(width: 100%, sticky: true, ..ruled, inset: (bottom: 1.6mm), columns-of(
  widths,
  ..titles.pos().map(small),
))

/// The largest size with the proportions of `it` that fits.
#let fitted(it, width, height) = {
  let unit = calc.min(width / it.width, height / it.height)
  (width: it.width * unit, height: it.height * unit)
}

#let drawing(it, size) = box(..size, {
  let unit = size.width / it.width
  let paths = it.paths.map(path => ("<path d='", path.d, "' stroke='", path.stroke, "' stroke-width='", str(path.strokeWidth), "'/>").join())
  let frame = "<svg xmlns='http://www.w3.org/2000/svg' fill='none' stroke-linecap='round' stroke-linejoin='round' viewBox='0 0 "
  place(top + left, image(bytes(frame + str(it.width) + " " + str(it.height) + "'>" + paths.join() + "</svg>"), ..size, fit: "stretch"))
  for label in it.texts {
    let (x, y, width, height, fill) = label.box
    let words = text(size: label.fontSize * unit, weight: "bold", fill: rgb(label.fill), inline(label.text))
    let ground = (width: width * unit, height: height * unit, fill: rgb(fill))
    // The padding keeps a label that is wider than its box on one line.
    place(top + left, dx: x * unit, dy: y * unit, box(..ground, align(center + horizon, pad(x: -size.width, words))))
  }
})

/// A whole photo with its markup.
#let picture(photo, width, height) = {
  let size = fitted(photo.src, width, height)
  box(..size, {
    place(top + left, image(photo.src.path, ..size, alt: photo.name))
    when(photo, "markup", markup => place(top + left, drawing(markup, size)))
  })
}

/// Rows of photos with their captions. A row never splits across pages.
#let figures(photos, per-row, height) = {
  let width = (page-width - gap * (per-row - 1)) / per-row
  for row in photos.chunks(per-row) {
    let tallest = calc.max(..row.map(photo => fitted(photo.src, width, height).height))
    let framed(photo) = if per-row == 1 { picture(photo, width, height) } else {
      block(width: width, height: tallest, fill: color("card"), align(center + horizon, picture(photo, width, height)))
    }
    block(breakable: false, above: 4mm, below: 4mm, grid(
      columns: (width,) * per-row,
      column-gutter: gap,
      row-gutter: 2mm,
      ..row.map(framed),
      ..([],) * (per-row - row.len()),
      ..row.map(photo => text(size: 9pt, inline(photo.name.replace(regex("\s+"), " ")) + small-line(photo, "details"))),
    ))
  }
}
