import type { ComponentType } from 'react';
import type { AdProvider } from '../ads/AdProvider';
import type { Billing } from '../billing/Billing';
import type { CrashReporter } from '../crashReporting/CrashReporter';

export interface PremiumServices {
  billing: Billing;
  adProvider: AdProvider;
  /** Covers its parent while `adProvider.show` plays an ad. It must be mounted for that call. */
  AdHost: ComponentType;
  crashReporter: CrashReporter;
  /** Opens the native list of the app's open-source libraries. */
  openLicenceList(): void;
}
