import * as v from 'valibot';

export const MIN_SENSITIVITY = 0.5;
export const MAX_SENSITIVITY = 0.8;

export const settingsSchema = v.object({
  units: v.picklist(['metric', 'imperial']),
  soundOn: v.boolean(),
  vibrationOn: v.boolean(),
  /** The confidence that a detection needs for a box and an alert. */
  sensitivity: v.pipe(v.number(), v.minValue(MIN_SENSITIVITY), v.maxValue(MAX_SENSITIVITY)),
  /** The Scan screen's toggle. It silences the chime only. */
  mute: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  soundOn: true,
  vibrationOn: true,
  sensitivity: 0.6,
  mute: false,
};
