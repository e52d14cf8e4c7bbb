/** The server's input limits, repeated for instant feedback. A test compares them with OpenAPI. */
export const limits = {
  trackingBatchSize: 20,
  archiveSize: 100,
  archiveLabelLength: 60,
} as const;
