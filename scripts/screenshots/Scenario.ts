import type { PhoneOptions, PreviewPhone } from '../preview/PreviewPhone';

/** A walk through the app from a fresh install, which captures each state that it passes. */
export interface Scenario extends Pick<PhoneOptions, 'controls' | 'locale' | 'shouldKeepWelcome'> {
  name: string;
  run(phone: PreviewPhone, captureState: (stateName: string) => Promise<void>): Promise<void>;
}
