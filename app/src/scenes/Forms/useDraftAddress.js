import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Names a new record's draft in the screen's address, so that a reload comes back to it and not to an empty form. */
export function useDraftAddress({ entry }) {
  const navigation = useNavigation();
  const draftId = entry && !entry.input.base ? entry.input.id : undefined;
  useEffect(() => {
    if (draftId) navigation.setParams({ draftId });
  }, [navigation, draftId]);
}
