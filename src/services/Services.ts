import type { BackupServices } from './backup/BackupServices';
import type { CollectionServices } from './collection/CollectionServices';
import type { PlaceServices } from './places/PlaceServices';
import type { PremiumServices } from './premium/PremiumServices';
import type { ReminderServices } from './reminders/ReminderServices';
import type { ScanServices } from './scan/ScanServices';
import type { TideServices } from './tides/TideServices';
import type { CoreServices } from './platform/CoreServices';

/** Everything that the app needs from its host. Each entry point builds one and passes it to App. */
export type Services = CoreServices &
  BackupServices &
  CollectionServices &
  PlaceServices &
  PremiumServices &
  ReminderServices &
  ScanServices &
  TideServices;
