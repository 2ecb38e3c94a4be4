import { useContext, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { sizes, typography } from '../utils/theme';
import { FocusKeeper } from './Scroller';

/** A bare text input in the theme's type and colours. */
export default function Input({ label, style, ref, ...props }) {
  const { colors, dark } = useTheme();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  const keeper = useContext(FocusKeeper);
  const alsoDo = (name, action) => (event) => {
    action();
    props[name]?.(event);
  };
  const stayingInView = keeper &&
    props.multiline && {
      onFocus: alsoDo('onFocus', () => keeper.follow(input.current)),
      onBlur: alsoDo('onBlur', () => keeper.release(input.current)),
      onLayout: alsoDo('onLayout', keeper.reveal),
    };
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      {...props}
      {...stayingInView}
      ref={input}
      style={[{ minHeight: sizes.touch, minWidth: 0, fontSize: typography.large.fontSize, color: colors.text }, style]}
    />
  );
}
