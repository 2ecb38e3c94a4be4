import { useNavigationState } from '@react-navigation/native';

/** Whether the stack holds a later screen of the same name. Only the last of them needs to be drawn and kept current. */
export const useBuried = (route) =>
  useNavigationState(({ routes }) => {
    const position = routes.findIndex(({ key }) => key === route.key);
    return position >= 0 && position < routes.findLastIndex(({ name }) => name === route.name);
  });
