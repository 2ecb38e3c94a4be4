import { createContext, startTransition, useCallback, useContext, useState } from 'react';
import { Platform } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radii, sizes } from '../utils/theme';
import Text from './Text';

const ToastContext = createContext(null);
const ShownContext = createContext(false);
const ABOVE_TAB_BAR = 64;
// A browser would run each frame of the fade through React, just when the app is busy saving.
const withoutFade = Platform.select({ web: { animation: { scale: 0 } } });

let lastKey = 0;

/** The first toast is on screen, or has just left it. */
function withToast(toasts, added) {
  const [shown, ...waiting] = toasts;
  if (!shown?.visible) return [added];
  // Of several notifications in a row, the last is enough.
  return added.unasked ? [...(shown.unasked ? [] : [shown]), added] : [added, ...waiting];
}

function withoutToast(toasts, key) {
  const [shown, ...waiting] = toasts;
  if (shown.key !== key) return toasts;
  return waiting.length > 0 ? waiting : [{ ...shown, visible: false }];
}

/**
 * `toast('Task done', { label: 'Undo', onPress })` replaces the toast on screen. One that the person did not ask for, such as a
 * notification, waits for its turn instead: `toast(message, action, { unasked: true })`.
 */
export const useToast = () => useContext(ToastContext);

export const useToastShown = () => useContext(ShownContext);

export function ToastProvider({ children }) {
  const [[toast], setToasts] = useState([]);
  // What was tapped is drawn first, and the toast about it a frame later.
  const show = useCallback((message, action, { unasked } = {}) => {
    const added = { key: (lastKey += 1), message, action, unasked, visible: true };
    startTransition(() => setToasts((toasts) => withToast(toasts, added)));
  }, []);
  const hide = () => startTransition(() => setToasts((toasts) => withoutToast(toasts, toast.key)));
  return (
    <ToastContext.Provider value={show}>
      <ShownContext.Provider value={!!toast?.visible}>{children}</ShownContext.Provider>
      {toast && (
        <Snackbar
          key={toast.key}
          role="status"
          theme={withoutFade}
          visible={toast.visible}
          onDismiss={hide}
          duration={toast.action ? 7000 : 4000}
          action={toast.action && { ...toast.action, contentStyle: { minHeight: sizes.touch }, labelStyle: { fontSize: 15, fontWeight: '700' } }}
          wrapperStyle={{ bottom: ABOVE_TAB_BAR, maxWidth: sizes.dialog, alignSelf: 'center' }}
          style={{ borderRadius: radii.input }}>
          <Text tone="onInverse">{toast.message}</Text>
        </Snackbar>
      )}
    </ToastContext.Provider>
  );
}
