.timesheet-person {
  min-width: 11em;
}
