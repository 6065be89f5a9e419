/**
 * An editor saves only these fields. The others may have changed on another phone since
 * `initialValues` was read, and saving them would revert that change.
 */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  editedValues: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in editedValues) {
    if (editedValues[field] !== initialValues[field]) {
      changedFields[field] = editedValues[field];
    }
  }
  return changedFields;
}
