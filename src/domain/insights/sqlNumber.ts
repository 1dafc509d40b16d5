import { z } from 'zod';

/** The endpoint sends a numeric as a string, and a bigint as a number or a string by its size. */
export const sqlNumberSchema = z.union([z.number(), z.string()]).pipe(z.coerce.number());
