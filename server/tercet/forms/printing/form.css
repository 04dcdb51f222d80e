@page {
  size: A4;
  margin: 16mm 18mm 18mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font-family: "Fira Sans", sans-serif;
    font-size: 8pt;
  }
}

body {
  margin: 0;
  color: #000;
  font-family: "Fira Sans", sans-serif;
  font-size: 10pt;
  /* Ligatures would break text search in the PDF. */
  font-variant-ligatures: none;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

article + article {
  page-break-before: always;
}

p {
  margin: 0;
  padding: 4pt 0 1pt;
}

b,
.reference,
.heading,
.note {
  font-weight: 600;
}

.unbroken,
.signature {
  page-break-inside: avoid;
}

.heading {
  margin-bottom: 6pt;
  padding-bottom: 6pt;
  border-bottom: 1pt solid #000;
  font-size: 14pt;
  line-height: 1.25;
}

.instruction {
  color: #444;
  font-size: 9pt;
}

.indent-1 {
  margin-left: 9mm;
}

.indent-2 {
  margin-left: 18mm;
}

.label {
  display: inline-block;
  width: 9mm;
  margin-left: -9mm;
}

.answer {
  min-height: 13pt;
  padding: 3pt 8pt;
  border-left: 2pt solid #14245c;
  color: #14245c;
  font-size: 10.5pt;
  white-space: pre-wrap;
}

.signature {
  padding-top: 10pt;
}

.signature table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.signature th {
  padding: 0;
  font-weight: 400;
  text-align: left;
}

.signature td {
  height: 54pt;
  padding: 0;
  border-bottom: 0.5pt solid #000;
  color: #14245c;
}

.signature-column {
  width: 70%;
}

.signature svg {
  display: block;
}

.signature path {
  fill: none;
  stroke: #14245c;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 5;
}

.typed-name {
  font-size: 16pt;
}

.caption,
footer {
  color: #444;
  font-size: 7.5pt;
}

footer {
  padding-top: 12pt;
}

footer p {
  padding: 0;
}

footer .content-hash {
  padding-bottom: 6pt;
}

.watermark {
  position: fixed;
  top: 35%;
  right: 0;
  left: 0;
  color: rgba(0, 0, 0, 0.1);
  font-size: 84pt;
  font-weight: 600;
  line-height: 1.1;
  text-align: center;
  transform: rotate(-30deg);
}
