import { ScrollView } from 'react-native';
import { useBottomInset } from '../utils/useBottomInset';
import { Column } from './Layout';

/** A screen's scrolling content, at a readable width. */
export default function ScrollBody({ gap = 20, children, ...props }) {
  const paddingBottom = useBottomInset() + 32;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props} style={{ flex: 1 }}>
      <Column style={{ gap, paddingTop: 20, paddingBottom }}>{children}</Column>
    </ScrollView>
  );
}
