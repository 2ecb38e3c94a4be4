import { radii } from '../utils/theme';
import { Stack } from './Layout';
import Text from './Text';

/** A bold label above a control, and its error or hint below. */
export default function Field({ label, optional, hint, error, children }) {
  return (
    <Stack gap={6}>
      <Text bold>
        {label}
        {optional && <Text tone="muted"> (optional)</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && <Text tone="muted">{hint}</Text>
      )}
    </Stack>
  );
}

export const fieldFrame = ({ colors }, { error, disabled }) => ({
  minHeight: 52,
  borderWidth: 1,
  borderRadius: radii.input,
  borderColor: error ? colors.danger : colors[disabled ? 'line' : 'outline'],
  backgroundColor: colors[disabled ? 'card' : 'surface'],
});
