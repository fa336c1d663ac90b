.column-matcher table {
  table-layout: fixed;
  min-width: 640px;
}

.column-matcher th:first-child {
  width: 24%;
}

.column-matcher td {
  padding-block: 6px;
  vertical-align: middle;
}

.heading-picker {
  display: grid;
  gap: 6px;
}

.samples {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
