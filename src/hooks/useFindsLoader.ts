export function useFindsLoader(): void {}
