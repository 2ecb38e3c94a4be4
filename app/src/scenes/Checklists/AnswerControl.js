import { mdiCheck, mdiClose, mdiCloseCircle, mdiMinus, mdiPlusMinusVariant } from '@mdi/js';
import styled, { useTheme } from 'styled-components/native';
import { CHECK_LABELS, readAnswer } from '@teamcase/domain/checklists';
import { toPlainDate } from '@teamcase/domain/dates';
import Chip from '../../components/Chip';
import { fieldFrame } from '../../components/Field';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import DateInput from '../../platform/DateInput';
import { radii, typography } from '../../utils/theme';

const CONTROLS = { check: CheckButtons, choice: Choices, text: TextAnswer, number: NumberAnswer, date: DateAnswer };
const CHECKS = {
  pass: { text: 'Pass', icon: mdiCheck, ground: 'primary', tone: 'onPrimary' },
  fail: { text: 'Fail', icon: mdiClose, ground: 'accent', tone: 'onAccent' },
  na: { text: 'N/A', icon: mdiMinus, ground: 'inverse', tone: 'onInverse' },
};

/** The input for an item's type. A tap is sent at once, and typed text when the person moves on. */
export default function AnswerControl({ item, typed, error, sheet, readOnly }) {
  const Control = CONTROLS[item.type];
  const answer = (value) => sheet.answer(item.id, value);
  const type = (value) => sheet.type(item.id, value);
  const readings = error && readAnswer(item, typed).readings;
  return (
    <Stack gap={6}>
      <Control item={item} typed={typed} error={error} readOnly={readOnly} onAnswer={answer} onType={type} onFinish={sheet.finishTyping} />
      {!!error && (
        <Text role="alert" tone="danger">
          {readings ? `${typed} could be a whole number or a decimal. Which do you mean?` : error}
        </Text>
      )}
      {!!readings && (
        <Inline wrap style={{ rowGap: 0 }}>
          <Chip label={`Whole: ${readings[0]}`} onPress={() => answer(readings[0])} />
          <Chip label={`Decimal: ${readings[1]}`} onPress={() => answer(readings[1])} />
        </Inline>
      )}
    </Stack>
  );
}

// Here and in Choices, a second tap takes the answer back.
function CheckButtons({ item, typed, readOnly, onAnswer }) {
  const { colors } = useTheme();
  return (
    <Inline role="radiogroup" aria-label={item.label}>
      {Object.entries(CHECKS).map(([value, { text, icon, ground, tone }]) => {
        const chosen = value === typed;
        const look = { backgroundColor: colors[chosen ? ground : 'surface'], borderColor: colors[chosen ? ground : readOnly ? 'line' : 'outline'] };
        return (
          <Touchable
            key={value}
            role="radio"
            label={CHECK_LABELS[value]}
            aria-checked={chosen}
            disabled={readOnly}
            style={[checkButton, look]}
            onPress={() => onAnswer(chosen ? null : value)}>
            <Icon path={icon} size={20} tone={chosen ? tone : 'muted'} />
            <Text variant="large" bold tone={chosen ? tone : 'text'} maxFontSizeMultiplier={1.4}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

function Choices({ item, typed, readOnly, onAnswer }) {
  return (
    <Inline wrap role="radiogroup" aria-label={item.label} style={{ rowGap: 0 }}>
      {item.options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          selected={option === typed}
          disabled={readOnly}
          style={chip}
          onPress={() => onAnswer(option === typed ? null : option)}
        />
      ))}
    </Inline>
  );
}

// Inputs are keyed by item: the list reuses its rows, and the cursor must not pass to another question.
function TextAnswer({ item, typed, error, readOnly, onType, onFinish }) {
  const frame = fieldFrame(useTheme(), { error, disabled: readOnly });
  return (
    <Input
      key={item.id}
      multiline
      label={item.label}
      aria-invalid={!!error}
      value={typed ?? ''}
      readOnly={readOnly}
      onChangeText={onType}
      onBlur={onFinish}
      style={[frame, paragraph]}
    />
  );
}

function NumberAnswer({ item, typed, error, readOnly, onType, onFinish }) {
  const frame = fieldFrame(useTheme(), { error, disabled: readOnly });
  const text = String(typed ?? '');
  const flipped = typeof typed === 'number' ? -typed : text.startsWith('-') ? text.slice(1) : `-${text}`;
  return (
    <Inline gap={0} style={frame}>
      <Input
        key={item.id}
        inputMode="decimal"
        enterKeyHint="done"
        label={item.label}
        aria-invalid={!!error}
        value={text}
        readOnly={readOnly}
        onChangeText={onType}
        onBlur={onFinish}
        style={line}
      />
      {!!item.unit && (
        <Unit variant="large" tone="muted">
          {item.unit}
        </Unit>
      )}
      {/* The decimal keypad of an iPhone has no minus. */}
      {!readOnly && <IconButton icon={mdiPlusMinusVariant} size={20} tone="muted" label="Change the sign" onPress={() => onType(flipped)} />}
    </Inline>
  );
}

function DateAnswer({ item, typed, error, readOnly, onAnswer, onType }) {
  const theme = useTheme();
  const textStyle = { ...typography.large, color: theme.colors[typed ? 'text' : 'muted'] };
  // A browser reports each digit of a date as it is typed.
  const change = (date) => (readAnswer(item, date).error ? onType(date) : onAnswer(date));
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      <Inline grow gap={0} style={[fieldFrame(theme, { error, disabled: readOnly }), { alignItems: 'flex-start' }]}>
        <DateInput key={item.id} label={item.label} value={typed} onChange={change} disabled={readOnly} textStyle={textStyle} dark={theme.dark} />
        {!!typed && !readOnly && <IconButton icon={mdiCloseCircle} size={20} tone="muted" label="Clear the date" onPress={() => onAnswer(null)} />}
      </Inline>
      {!typed && !readOnly && <Chip label="Today" onPress={() => onAnswer(toPlainDate())} />}
    </Inline>
  );
}

const checkButton = { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 54, borderWidth: 1, borderRadius: radii.input };
const chip = { maxWidth: '100%', borderRadius: radii.pill };
const paragraph = { minHeight: 76, maxHeight: 200, paddingHorizontal: 14, paddingTop: 13, paddingBottom: 13, textAlignVertical: 'top' };
const line = { flex: 1, minHeight: 50, paddingHorizontal: 14, borderRadius: radii.input };

const Unit = styled(Text)`
  padding: 0 10px;
`;
