import { createContext, type ReactNode, useCallback, useContext, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { createFormatter, type Formatter } from '../services/formatting/createFormatter';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

const FormatterContext = createContext<Formatter | null>(null);

/** Follows the phone's locale, time zone and clock style, which can change in the background. */
export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [locale, setLocale] = useState(() => services.getLocale());

  useForegroundEffect(
    useCallback(() => {
      const currentLocale = services.getLocale();
      setLocale(previous => (shallowEqual(previous, currentLocale) ? previous : currentLocale));
    }, [services]),
  );

  const formatter = useMemo(() => createFormatter(locale), [locale]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter was called outside FormatterProvider');
  }
  return formatter;
}
