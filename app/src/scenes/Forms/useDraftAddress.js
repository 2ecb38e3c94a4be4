import { useDeferredValue, useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Names a new record's draft in the screen's address, so that a reload comes back to it and not to an empty form. */
export function useDraftAddress({ entry }) {
  const navigation = useNavigation();
  // Changing the route draws the form again, which must not hold up the first letter.
  const draftId = useDeferredValue(entry && !entry.input.base ? entry.input.id : undefined);
  useEffect(() => {
    if (draftId) navigation.setParams({ draftId });
  }, [navigation, draftId]);
}
