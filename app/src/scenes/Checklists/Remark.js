import { useTheme } from 'styled-components/native';
import { findingOf } from '@teamcase/domain/checklists';
import { fieldFrame } from '../../components/Field';
import Input from '../../components/Input';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { paragraph } from './AnswerControl';
import Conflict from './Conflict';

/** Saved as a typed answer is: kept at each keystroke, and sent when the person moves on. `entry` is my unsaved remark. */
export default function Remark({ saved, item, entry, sheet, readOnly, onFocus }) {
  const theme = useTheme();
  const { refusal } = entry ?? {};
  const error = refusal && !refusal.theirs && refusal.message;
  if (readOnly) return !!item.remark && <Text variant="large">{item.remark}</Text>;
  return (
    <Stack gap={6}>
      <Input
        multiline
        label={`Remark on ${item.label}`}
        placeholder={findingOf(item) ? 'Remark: what is wrong?' : 'Remark'}
        aria-invalid={!!error}
        value={entry?.input.values.remark ?? saved.remark ?? ''}
        onChangeText={(typed) => sheet.typeRemark(item.id, typed)}
        onFocus={onFocus}
        onBlur={sheet.finishTyping}
        style={[fieldFrame(theme, { error }), paragraph]}
      />
      {!!error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      {refusal?.theirs && (
        <Conflict
          saved={saved}
          entry={entry}
          message={
            saved.remark ? `Someone wrote “${saved.remark}” before your remark was saved.` : 'Someone cleared this remark before yours was saved.'
          }
        />
      )}
    </Stack>
  );
}
