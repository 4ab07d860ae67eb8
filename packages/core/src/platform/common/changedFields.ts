import isDeepEqual from 'fast-deep-equal';

/**
 * Returns the fields of `edited` that differ from `original`. A form saves only these, so that it
 * keeps what another device changed in the other fields while the form was open.
 */
export function pickChangedFields<Values extends object>(
  original: NoInfer<Partial<Values>>,
  edited: Values,
): Partial<Values> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => !isDeepEqual(value, original[field as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
