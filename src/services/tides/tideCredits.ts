import type { Credit } from '../../models/Credit';

export const TIDE_CREDITS: Credit[] = [];
