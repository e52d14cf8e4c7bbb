import { readFileSync } from 'node:fs';

import { limits } from '@/lib/validation/limits';

const { components, paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

const getFields = (schemaName: string) => components.schemas[schemaName].properties;

const getRequestFields = (path: string) =>
  paths[path].post.requestBody.content['application/json'].schema.properties;

const getResponseFields = (path: string) =>
  paths[path].get.responses[200].content['application/json'].schema.properties;

const getQuerySchema = (path: string) =>
  paths[path].get.parameters.find(({ name }: { name: string }) => name === 'query').schema;

const serverLimits = {
  trackingBatchSize: getRequestFields('/tracking').trackingNumbers.maxItems,
  archiveSize: getResponseFields('/archive').items.maxItems,
  archiveLabelLength: getRequestFields('/archive').label.maxLength,
  addressNameLength: getFields('Address').name.maxLength,
  addressLineLength: getFields('Address').line.maxLength,
  placeNameLength: getFields('Address').district.maxLength,
  postalCodeLength: getFields('Address').postalCode.maxLength,
  minPostalCodeQueryLength: getQuerySchema('/postal-codes').minLength,
  maxPostalCodeQueryLength: getQuerySchema('/postal-codes').maxLength,
  minWeightKg: getFields('FeeQuery').weightKg.minimum,
  maxWeightKg: getFields('FeeQuery').weightKg.maximum,
  minDimensionCm: getFields('FeeQuery').lengthCm.minimum,
  maxDimensionCm: getFields('FeeQuery').lengthCm.maximum,
  memberNameLength: getFields('Registration').name.maxLength,
  emailLength: getFields('Registration').email.maxLength,
  usernameLength: getFields('LegacyCredentials').username.maxLength,
  minPasswordLength: getFields('Registration').password.minLength,
  maxPasswordLength: getFields('Registration').password.maxLength,
  verificationCodeLength: getFields('EmailVerification').code.maxLength,
  servicePointSearchLength: getQuerySchema('/service-points').maxLength,
  productQueryLength: getQuerySchema('/products').maxLength,
  telegramTextLength: getFields('TelegramInput').text.maxLength,
  telegramSenderNameLength: getFields('TelegramInput').senderName.maxLength,
  telegramReferenceLength: getFields('TelegramProof').reference.maxLength,
  savedTextTitleLength: getFields('SavedTextInput').title.maxLength,
  parcelContentLength: getFields('ConsignmentInput').contentDesc.maxLength,
};

it("has the same input limits as the server's OpenAPI document", () => {
  expect(limits).toEqual(serverLimits);
});
