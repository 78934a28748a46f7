export type Unsubscribe = () => void;

export interface Lifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Sends Android's back button to `listener` instead of the navigator. The newest one wins. */
  interceptBackButton(listener: () => void): Unsubscribe;
  /** Hides the native splash screen. */
  hideSplashScreen(): void;
}
