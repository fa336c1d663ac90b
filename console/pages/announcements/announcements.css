.announcement-files {
  margin: 0 0 0.25rem;
  padding: 0;
  list-style: none;
}
.announcement-files li {
  display: flex;
  align-items: center;
  gap: 0.25rem;
}
.announcement-files .button {
  white-space: normal;
  overflow-wrap: anywhere;
  text-align: start;
}
.announcement-version summary {
  padding: 0.6rem 0;
  cursor: pointer;
}
