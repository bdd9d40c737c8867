import { z } from 'zod';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const soundOptionsSchema = z.object({ music: z.boolean(), cues: z.boolean(), haptics: z.boolean() });
export type SoundOptions = z.infer<typeof soundOptionsSchema>;

export const settingsSchema = z.object({
  units: z.enum(WEIGHT_UNITS),
  appearance: z.enum(APPEARANCES),
  soundDefaults: soundOptionsSchema,
});
export type Settings = z.infer<typeof settingsSchema>;
