import { z } from 'zod';

export const idSchema = z.string().min(1).max(200);

/** Epoch milliseconds, up to the end of the year 9999. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);

/** `YYYY-MM-DD` in the device's time zone at the moment of the event. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** 0 to 6, with Sunday as 0. */
export const weekdaySchema = z.int().min(0).max(6);

/** Removes a subscription. */
export type Unsubscribe = () => void;
