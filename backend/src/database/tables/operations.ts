export interface OperationTables {
  setupLinks: { tokenHash: string };
  /** One row. The health check writes `probe`. */
  storeState: { slot: 1; storeId: string; probe: string };
}
