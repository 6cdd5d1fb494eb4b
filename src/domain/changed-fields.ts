/**
 * Returns the fields of `editedFields` that differ from `initialFields`. An editor saves only these, so that it keeps
 * what a sync changed in the other fields while it was open.
 */
export function getChangedFields<Fields extends object>(
  initialFields: NoInfer<Fields>,
  editedFields: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in editedFields) {
    if (editedFields[field] !== initialFields[field]) changes[field] = editedFields[field];
  }
  return changes;
}
