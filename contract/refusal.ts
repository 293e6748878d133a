import { z } from 'zod';

export const REFUSAL_CODES = [
  'invalid_input',
  'profane_caption',
  'invalid_photo',
  'too_large',
  'not_found',
  'id_taken',
  'post_limit',
  'report_limit',
  'address_limit',
  'banned',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A code from a newer server still reads as a refusal. */
export const refusalSchema = z.object({ code: z.string().pipe(z.enum(REFUSAL_CODES).catch('invalid_input')), message: z.string() });
