import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CapturedMedia } from '../../models/CapturedMedia';

export type ScanStackParamList = { Scan: undefined };

export type CollectionStackParamList = {
  Collection: undefined;
  FindDetail: { findId: string };
};

export type TidesStackParamList = {
  Tides: undefined;
  TideDetail: { favouriteId: string };
};

export type SettingsStackParamList = {
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type TabParamList = {
  ScanTab: NavigatorScreenParams<ScanStackParamList> | undefined;
  CollectionTab: NavigatorScreenParams<CollectionStackParamList> | undefined;
  TidesTab: NavigatorScreenParams<TidesStackParamList> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParamList> | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Creates a find from `media`, or edits the find `findId`. */
  SaveFind: { media: CapturedMedia[]; detectionConfidence: number | null } | { findId: string };
  /** Adds a favourite, or edits the favourite `favouriteId`. */
  AddFavourite: { favouriteId: string } | undefined;
  /** `reason` is the limit that the user met, which the screen leads with. */
  UnlockPremium: { reason: 'range' | 'favourites' } | undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type TabStackParamList = ScanStackParamList &
  CollectionStackParamList &
  TidesStackParamList &
  SettingsStackParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

/** Props of a screen inside a tab's stack. It can also navigate to tabs and root screens. */
export type TabScreenProps<Name extends keyof TabStackParamList> = CompositeScreenProps<
  StackScreenProps<TabStackParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<'Tabs'>>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, TabParamList, TabStackParamList {}
  }
}
