import { createContext, startTransition, useCallback, useContext, useState } from 'react';
import { Snackbar } from 'react-native-paper';
import { radii, sizes } from '../utils/theme';
import Text from './Text';

const ToastContext = createContext(null);
const ShownContext = createContext(false);
const ABOVE_TAB_BAR = 64;

/** `toast('Task done', { label: 'Undo', onPress })`. A new toast replaces the one on screen. */
export const useToast = () => useContext(ToastContext);

export const useToastShown = () => useContext(ShownContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  // What was tapped is drawn first, and the toast about it a frame later.
  const show = useCallback((message, action) => {
    startTransition(() => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, action, visible: true })));
  }, []);
  const hide = () => setToast((latest) => (latest.key === toast.key ? { ...latest, visible: false } : latest));
  return (
    <ToastContext.Provider value={show}>
      <ShownContext.Provider value={!!toast?.visible}>{children}</ShownContext.Provider>
      {toast && (
        <Snackbar
          key={toast.key}
          role="status"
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
