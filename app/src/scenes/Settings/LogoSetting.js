import { Image } from 'react-native';
import { lightColors } from '@teamcase/domain/palette';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { Inline } from '../../components/Layout';
import { useOnline } from '../../queries/connection';
import { useLogo } from '../../queries/logo';
import { radii } from '../../utils/theme';

export default function LogoSetting({ readOnly }) {
  const { logo, choose, remove, isPending, error } = useLogo();
  const online = useOnline();
  if (readOnly && !logo) return null;
  const advice = online ? 'A PNG, JPEG, WebP or SVG is saved as soon as you choose it.' : 'Changing it needs a connection.';
  return (
    <Field label="Logo" hint={`It heads reports and shared pages. ${readOnly ? '' : advice}`} error={error?.message}>
      {!!logo && (
        <Paper>
          <Image accessibilityLabel="Your logo" source={{ uri: logo.url }} resizeMode="contain" style={{ width: 192, height: 64 }} />
        </Paper>
      )}
      {!readOnly && (
        <Inline gap={8} style={{ flexWrap: 'wrap' }}>
          <Button label={logo ? 'Change logo' : 'Choose a logo'} kind="secondary" compact disabled={!online} loading={isPending} onPress={choose} />
          {!!logo && <Button label="Remove logo" kind="dangerText" compact disabled={!online || isPending} onPress={remove} />}
        </Inline>
      )}
    </Field>
  );
}

// White in dark mode too, as the report's page is.
const Paper = styled.View`
  align-self: flex-start;
  padding: 12px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${radii.input}px;
  background-color: ${lightColors.surface};
`;
