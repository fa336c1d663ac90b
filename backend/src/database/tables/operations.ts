export interface OperationTables {
  setupLinks: { tokenHash: string };
}
