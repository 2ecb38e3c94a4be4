import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** While `closed`, it covers its last content and leaves that as it was. Taking hundreds of cards away is too slow for the answer to a tap. */
export default function Curtain({ closed, children }) {
  const { colors } = useTheme();
  const [last, setLast] = useState(null);
  if (!closed && last !== children) setLast(children);
  return (
    <View style={styles.stage}>
      {last}
      {closed && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]} />}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
