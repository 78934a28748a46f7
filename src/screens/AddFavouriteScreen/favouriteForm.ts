import type { FormikErrors } from 'formik';
import * as v from 'valibot';
import type { Coordinates } from '../../models/Coordinates';
import { type FavouriteLocation, MAX_LABEL_LENGTH } from '../../models/FavouriteLocation';

export const MAX_ADDRESS_LENGTH = 250;

/** A search result or the current position, before the user confirms it. */
export interface PlaceChoice extends Coordinates {
  /** Both are empty when the position has no name. */
  address: string;
  placeName: string;
  isCurrentLocation: boolean;
}

export interface FavouriteForm {
  label: string;
  /** Asked for only with the current location, whose address has no street. */
  street: string;
  address: string;
  /** Null until a place is chosen. */
  pin: Coordinates | null;
}

const lineSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/\s+/g, ' ').trim()),
);

const textsSchema = v.object({
  label: v.pipe(
    lineSchema,
    v.nonEmpty('Give this beach a name.'),
    v.maxLength(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer.`),
  ),
  street: lineSchema,
  address: v.pipe(lineSchema, v.nonEmpty('Enter the address or the nearest town.')),
});

export function createForm(favourite: FavouriteLocation | undefined): FavouriteForm {
  return {
    label: favourite?.label ?? '',
    street: '',
    address: favourite?.address ?? '',
    pin: favourite ? { lat: favourite.lat, lng: favourite.lng } : null,
  };
}

export function validateForm(form: FavouriteForm): FormikErrors<FavouriteForm> {
  const { issues = [] } = v.safeParse(textsSchema, form);
  return Object.fromEntries(issues.map(issue => [v.getDotPath(issue), issue.message]));
}

/** The label and the full address of a form that `validateForm` accepts. */
export function readFormTexts(form: FavouriteForm): Pick<FavouriteLocation, 'label' | 'address'> {
  const { label, street, address } = v.parse(textsSchema, form);
  return { label, address: street === '' ? address : `${street.replace(/,$/, '')}, ${address}` };
}
