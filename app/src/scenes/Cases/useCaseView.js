import { useDeferredValue, useEffect, useRef, useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMember } from '../../queries/session';
import { caseViewOf, fromAddress, toAddress } from '../../services/device/caseView';
import { openSection } from '../../utils/openSection';

export const useCaseView = () => caseViewOf({ memberId: useMember().id, queryClient: useQueryClient() });

/** `open(filters)` goes to the case list and shows just these, which are those of `GET /cases`. */
export function useOpenCaseList() {
  const view = useCaseView();
  const navigation = useNavigation();
  return (filters) => {
    view.show(filters);
    openSection(navigation, 'Cases');
  };
}

/** Keeps the filters in the tab's address, and follows an address that has some. One that has none shows the remembered filters. */
export function useFiltersInAddress({ navigation, route }) {
  const view = useCaseView();
  // A new address draws all the navigators again, so it waits until the tap is answered.
  const shown = useDeferredValue(useSyncExternalStore(view.subscribe, () => JSON.stringify(toAddress(view.get().filters))));
  const inAddress = JSON.stringify(toAddress(fromAddress(route.params ?? {})));
  const written = useRef(null);

  useEffect(() => {
    const isNew = inAddress !== written.current && inAddress !== JSON.stringify(toAddress(view.get().filters));
    written.current = null;
    if (isNew && inAddress !== '{}') view.show(JSON.parse(inAddress));
  }, [view, inAddress]);

  useEffect(() => {
    const params = toAddress(view.get().filters);
    if (JSON.stringify(params) === inAddress) return;
    written.current = JSON.stringify(params);
    navigation.replaceParams(params);
  }, [view, navigation, shown, inAddress]);
}

export function useShowsTable() {
  const view = useCaseView();
  return useSyncExternalStore(view.subscribe, () => view.get().table);
}
