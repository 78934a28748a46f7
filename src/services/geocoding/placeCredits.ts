import type { Credit } from '../../models/Credit';

export const PLACE_CREDITS: Credit[] = [
  {
    title: 'Towns and ZIP codes',
    text: 'From GeoNames (geonames.org), filtered and repacked. Licensed under CC BY 4.0.',
  },
  {
    title: 'Fossil beaches',
    text: "Toothline's own model-labelled list. Positions are approximate. Check local rules before you collect.",
  },
];
