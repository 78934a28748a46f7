export const EXTREME_ICONS = { high: 'arrow-up', low: 'arrow-down' } as const;
