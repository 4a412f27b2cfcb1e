/** A refusal or failure whose message is written for the user and can be shown as it is. */
export class UserError extends Error {}

/** Other errors can quote their input, which may be card data, so their text is never shown. */
export function messageOf(error: unknown): string {
  return error instanceof UserError ? error.message : 'Something went wrong. Please try again.';
}
