export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
