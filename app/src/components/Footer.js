import styled from 'styled-components/native';
import { color } from '../utils/theme';
import { useBottomInset } from '../utils/useBottomInset';
import { Column } from './Layout';

/** A bar under a screen's content, which stays above the keyboard and the home bar. */
export default function Footer({ children }) {
  return (
    <Bar style={{ paddingBottom: useBottomInset() + 10 }}>
      <Column style={{ gap: 8 }}>{children}</Column>
    </Bar>
  );
}

const Bar = styled.View`
  padding-top: 10px;
  border-top-width: 1px;
  border-top-color: ${color('line')};
`;
