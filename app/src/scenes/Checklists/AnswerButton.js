import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { memoControl } from '../../components/memoControl';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { radii } from '../../utils/theme';

/** One possible answer, large enough for a glove. Once `chosen` it takes the colours `ground` and `tone`. */
function AnswerButton({ text, icon, chosen, ground = 'primary', tone = 'onPrimary', style, ...props }) {
  const { colors } = useTheme();
  const look = chosen
    ? { backgroundColor: colors[ground], borderColor: colors[ground] }
    : { backgroundColor: colors[props.disabled ? 'card' : 'surface'], borderColor: colors[props.disabled ? 'line' : 'outline'] };
  return (
    <Touchable {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })} {...props} style={[styles.shape, look, style]}>
      {icon && <Icon path={icon} size={20} tone={chosen ? tone : 'muted'} />}
      <Text variant="large" bold center tone={chosen ? tone : 'text'} maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

export default memoControl(AnswerButton);

const styles = StyleSheet.create({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 52,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  text: { flexShrink: 1, userSelect: 'none' },
});
