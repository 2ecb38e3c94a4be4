import { mdiCheck, mdiClose, mdiCloseCircle, mdiMinus, mdiPlusMinusVariant } from '@mdi/js';
import styled, { useTheme } from 'styled-components/native';
import { CHECK_LABELS, readAnswer } from '@teamcase/domain/checklists';
import { toPlainDate } from '@teamcase/domain/dates';
import { fieldFrame } from '../../components/Field';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import DateInput from '../../platform/DateInput';
import { isSecondTap } from '../../utils/isSecondTap';
import { radii, typography } from '../../utils/theme';
import AnswerButton from './AnswerButton';

const CONTROLS = { check: CheckButtons, choice: Choices, text: TextAnswer, number: NumberAnswer, date: DateAnswer };
const CHECKS = {
  pass: { text: 'Pass', icon: mdiCheck },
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
        <Inline wrap>
          <AnswerButton text={`Whole: ${readings[0]}`} style={filling} onPress={() => answer(readings[0])} />
          <AnswerButton text={`Decimal: ${readings[1]}`} style={filling} onPress={() => answer(readings[1])} />
        </Inline>
      )}
    </Stack>
  );
}

// A later tap on the chosen answer takes it back.
const toggle = (item, value, typed, onAnswer) => () => isSecondTap(`${item.id}/${value}`) || onAnswer(value === typed ? null : value);

function CheckButtons({ item, typed, readOnly, onAnswer }) {
  return (
    <Inline role="radiogroup" aria-label={item.label}>
      {Object.entries(CHECKS).map(([value, look]) => (
        <AnswerButton
          key={value}
          {...look}
          label={CHECK_LABELS[value]}
          chosen={value === typed}
          disabled={readOnly}
          style={third}
          onPress={toggle(item, value, typed, onAnswer)}
        />
      ))}
    </Inline>
  );
}

function Choices({ item, typed, readOnly, onAnswer }) {
  return (
    <Inline wrap role="radiogroup" aria-label={item.label}>
      {item.options.map((option) => (
        <AnswerButton
          key={option}
          text={option}
          chosen={option === typed}
          disabled={readOnly}
          style={filling}
          onPress={toggle(item, option, typed, onAnswer)}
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
      placeholder={readOnly ? undefined : 'Type the answer'}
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
      {!typed && !readOnly && <AnswerButton text="Today" onPress={() => onAnswer(toPlainDate())} />}
    </Inline>
  );
}

const third = { flex: 1, paddingHorizontal: 4 };
const filling = { flexGrow: 1 };
export const paragraph = { maxHeight: 200, padding: 14, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top', fieldSizing: 'content' };
const line = { flex: 1, minHeight: 50, paddingHorizontal: 14, borderRadius: radii.input };

const Unit = styled(Text)`
  padding: 0 10px;
`;
