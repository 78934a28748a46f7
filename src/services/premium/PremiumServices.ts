import type { CrashReporter } from '../crashReporting/CrashReporter';

export interface PremiumServices {
  crashReporter: CrashReporter;
}
