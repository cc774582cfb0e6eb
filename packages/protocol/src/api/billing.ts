import { z } from 'zod';

import { timestampSchema } from '../fields';
import { planSchema } from '../rows/user';

export const PRO_PRODUCT_IDS = {
  monthly: 'sitelog.pro.monthly',
  annual: 'sitelog.pro.annual',
} as const;

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  purchaseToken: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
