import * as v from 'valibot';

const TRUST_PERIOD_MS = 7 * 24 * 60 * 60_000;

export const PAID_PLANS = ['monthly', 'lifetime'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const entitlementSchema = v.object({
  premium: v.boolean(),
  plan: v.picklist(['none', ...PAID_PLANS]),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

export const verifiedEntitlementSchema = v.object({
  ...entitlementSchema.entries,
  verifiedAt: v.string(),
  /** The time counted from `verifiedAt` to `measuredAtMs`. */
  ageMs: v.number(),
  measuredAtMs: v.number(),
});

export const receiptSchema = v.object({
  platform: v.picklist(['ios', 'android']),
  productId: v.string(),
  token: v.string(),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type VerifiedEntitlement = v.InferOutput<typeof verifiedEntitlementSchema>;
export type Receipt = v.InferOutput<typeof receiptSchema>;

export function markVerified(entitlement: Entitlement, nowMs: number): VerifiedEntitlement {
  const verifiedAt = new Date(nowMs).toISOString();
  return { ...entitlement, verifiedAt, ageMs: 0, measuredAtMs: nowMs };
}

/** Clock movement in either direction adds to the age, so setting the clock back gains nothing. */
export function updateAge(entitlement: VerifiedEntitlement, nowMs: number): VerifiedEntitlement {
  const ageMs = entitlement.ageMs + Math.abs(nowMs - entitlement.measuredAtMs);
  return { ...entitlement, ageMs, measuredAtMs: nowMs };
}

/** `expiresAt` is ignored: a subscription that cannot be verified has probably renewed. */
export function grantsPremium(entitlement: VerifiedEntitlement): boolean {
  return entitlement.premium && entitlement.ageMs <= TRUST_PERIOD_MS;
}
