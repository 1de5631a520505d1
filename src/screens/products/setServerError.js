/**
 * Puts a failed save's `error` beside the field of the react-hook-form `form` that it names. Any
 * other becomes `formState.errors.root.cause`, until the next submit.
 */
export function setServerError(form, error) {
  const { code, details } = error;
  if (details?.field in form.getValues()) {
    form.setError(details.field, { message: code, details }, { shouldFocus: true });
  } else {
    form.setError('root', { cause: error });
  }
}
