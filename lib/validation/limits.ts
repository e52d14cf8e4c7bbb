/** The server's input limits, repeated for instant feedback. A test compares them with OpenAPI. */
export const limits = {
  trackingBatchSize: 20,
  archiveSize: 100,
  archiveLabelLength: 60,
  addressNameLength: 100,
  addressLineLength: 200,
  placeNameLength: 100,
  postalCodeLength: 12,
  minPostalCodeQueryLength: 3,
  maxPostalCodeQueryLength: 60,
  minWeightKg: 0.01,
  maxWeightKg: 30,
  minDimensionCm: 1,
  maxDimensionCm: 150,
} as const;
