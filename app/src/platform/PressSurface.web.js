import { Pressable } from 'react-native';

const marked = { pressSurface: '' };

// page.css tints it under a pointer or a finger. Paper's ripple would lay out and paint the page once more before each tap is answered.
export default function PressSurface({ disabled, ...props }) {
  return <Pressable {...props} dataSet={marked} disabled={disabled || !(props.onPress || props.onLongPress)} />;
}
