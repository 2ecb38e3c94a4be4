import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { color, radii } from '../../utils/theme';

// Android would otherwise decode no more pixels than the screen has, and zooming would show no more detail.
export const Layer = (props) => <Image {...props} resizeMode="contain" resizeMethod="none" fadeDuration={0} style={StyleSheet.absoluteFill} />;

export const Centre = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 0 64px;
`;

export const Remark = styled.View`
  position: absolute;
  bottom: 12px;
  align-self: center;
  padding: 6px 12px;
  border-radius: ${radii.pill}px;
  background-color: ${color('viewer')};
`;
