import { authorise } from '@teamcase/domain/permissions';

/** The server's own words for refusing an action, or null when it is allowed. Takes what `can` takes. */
export function whyNot(...question) {
  try {
    authorise(...question);
    return null;
  } catch (refusal) {
    return refusal.message;
  }
}
