/** The keychain cannot be enumerated, so every key is listed here for "Delete all data". */
export const SECURE_KEYS = [
  'installId',
  'session',
  'entitlement',
  'pendingReceipts',
  'pendingDeletion',
] as const;

export type SecureKey = (typeof SECURE_KEYS)[number];
