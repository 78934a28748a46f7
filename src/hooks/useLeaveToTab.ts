import { useNavigation } from '@react-navigation/native';

/** Pops the current screen and opens another tab, so that its own tab shows its first screen. */
export function useLeaveToTab(): (tab: 'ScanTab' | 'CollectionTab') => void {
  const navigation = useNavigation();
  return tab => {
    // A second press must not pop again.
    if (navigation.isFocused()) {
      navigation.goBack();
      navigation.navigate(tab);
    }
  };
}
