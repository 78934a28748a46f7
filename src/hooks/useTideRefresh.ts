export function useTideRefresh(): void {}
