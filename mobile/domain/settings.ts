import type { Language } from './journey';
import type { Instant } from './run';

export type Units = 'km' | 'mi';
export type Appearance = 'system' | 'light' | 'dark';

/** The settings that sync between devices. */
export type Settings = {
  units: Units;
  /** Null follows the device's language. */
  language: Language | null;
  appearance: Appearance;
  /** 0 until the user changes a setting, so defaults never win a merge. */
  updatedAt: Instant;
};
