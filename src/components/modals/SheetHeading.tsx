import { type ComponentProps, type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { AppText } from '../common';

/** A screen reader ignores a focus request for a view that is not on screen yet. */
const FOCUS_DELAY_MS = 250;

/** The title of a sheet. It takes the screen reader's focus from the control that opened it. */
export function SheetHeading(props: ComponentProps<typeof AppText>): ReactNode {
  const headingRef = useRef<ComponentRef<typeof Text>>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <AppText ref={headingRef} role="heading" variant="subtitle" {...props} />;
}
