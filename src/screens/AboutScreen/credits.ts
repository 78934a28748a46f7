import type { Credit } from '../../models/Credit';
import { PLACE_CREDITS } from '../../services/geocoding/placeCredits';
import { TIDE_CREDITS } from '../../services/tides/tideCredits';

const DETECTOR_CREDITS: Credit[] = [
  {
    title: 'Fossil teeth',
    text: 'Photos of the G.A.M.P.S. collection in Scandicci, from SharkNet-X (Barucci et al. 2024, arXiv:2405.04189). MIT licence, © 2024 Group of Artificial Intelligence Applications.',
  },
  {
    title: 'Sand and gravel',
    text: 'SediNet by Daniel Buscombe (MIT licence), with images by R. Holman, D. Rubin, J. Warrick, B. Romans, C. Heuberk, S. Joerger and M. Smith. ImageGrains by David Mair (BSD 3-Clause). segmenteverygrain by its authors (Apache 2.0).',
  },
  {
    title: 'Textures, leaves and shells',
    text: 'ambientCG and Poly Haven (CC0).',
  },
  {
    title: 'Beach litter',
    text: '"Plastic Waste Detection at Cox\'s", version 3, by plastic-detection-im on Roboflow Universe (CC BY 4.0). beach-garbage-dataset by Srihari M (MIT licence).',
  },
  {
    title: 'Hands and feet',
    text: 'palmistry by Hyeonseong Jeon (Apache 2.0). FeetAndShoeMeasurement by Alok Pandey (MIT licence).',
  },
  {
    title: 'Changes',
    text: 'These photos were resized, cut out and combined into training scenes.',
  },
];

const FONT_CREDIT: Credit = {
  title: 'Plus Jakarta Sans',
  text: '© 2020 The Plus Jakarta Sans Project Authors. SIL Open Font License 1.1.',
};

export const CREDIT_SECTIONS: { title: string; credits: Credit[] }[] = [
  { title: 'Tide data', credits: TIDE_CREDITS },
  { title: 'Place data', credits: PLACE_CREDITS },
  { title: 'Detector training photos', credits: DETECTOR_CREDITS },
  { title: 'Typeface', credits: [FONT_CREDIT] },
];
