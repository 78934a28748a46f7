import credits from '../../../assets/tides/credits.json';
import type { Credit } from '../../models/Credit';

export const TIDE_CREDITS: Credit[] = credits;
