/* Two by four slips take 188 by 252 mm, which fits both A4 and Letter. */
.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, min(100%, 94mm));
}
.slip {
  display: grid;
  grid-template: auto 1fr auto / 28mm minmax(0, 1fr);
  gap: 2.5mm 4mm;
  min-height: 63mm;
  padding: 3.5mm 4mm;
  outline: 1px dashed #767676;
  outline-offset: -0.5px;
  background: #fff;
  color: #000;
  font-size: 7.5pt;
  line-height: 1.25;
  break-inside: avoid;
  header,
  ol {
    grid-column: 1 / -1;
  }
  header > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  strong {
    font-size: 11pt;
    font-weight: 700;
  }
  img {
    width: 100%;
    aspect-ratio: 1;
  }
  dd {
    font-size: 9pt;
    font-weight: 600;
    line-height: 1.15;
    overflow-wrap: anywhere;
  }
  dd + dt {
    margin-top: 1.2mm;
  }
  code {
    font-size: 14pt;
  }
  ol {
    padding-left: 4mm;
  }
}

@page slips {
  margin: 10mm;
}
@media print {
  body:has(.slips) {
    page: slips;
    background: none;
    .page,
    .dialog-body {
      display: block;
      padding: 0;
    }
    .dialog-title,
    :has(> .slips) > :not(.slips) {
      display: none;
    }
  }
  .slips {
    grid-template-columns: 94mm 94mm;
    justify-content: center;
  }
}
