import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mdiEraser, mdiUndo } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import { v4 as uuid } from 'uuid';
import { blankDrawing, excessOf, SIGNATURE_INK } from '@teamcase/domain/drawing';
import { SIGNER_ROLE_LABELS, stillHolds } from '@teamcase/domain/signatures';
import Button from '../../components/Button';
import DrawingPad from '../../components/DrawingPad';
import IconButton from '../../components/IconButton';
import { Column, Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { addSignature } from '../../services/outbox/kinds/signatures';
import { useBottomInset } from '../../utils/useBottomInset';
import { PAPER } from './SignatureCard';

const BLANK = blankDrawing({ width: 5, height: 3 });
const LOW_WINDOW = 500;

/** `statement` is what the signer has just read, and `present` what the case holds now. */
export default function SignatureStep({ caseRecord, screen, who, statement, present, onSigned, onBack }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const outbox = useOutbox();
  const toast = useToast();
  const [id] = useState(uuid);
  const [shapes, setShapes] = useState([]);
  const [signed, setSigned] = useState(false);
  const drawing = { ...BLANK, shapes };
  const overtaken = !signed && !!present && !stillHolds(statement, present);

  function add(shape) {
    const excess = excessOf([...shapes, shape]);
    return excess ? toast(excess) : setShapes([...shapes, shape]);
  }

  // The signer has finished once the device has it. How it fares shows on its card.
  function sign() {
    setSigned(true);
    outbox.send(addSignature, { id, caseId: caseRecord.id, refCode: caseRecord.refCode, statement, values: { ...who, drawing } });
    onSigned();
  }

  const footer = overtaken ? (
    <>
      <Notice tone="warning">A colleague has changed something since you read the summary.</Notice>
      <Button label="Read it again" onPress={onBack} />
    </>
  ) : (
    <Button label="Sign" disabled={shapes.length === 0 || signed} onPress={sign} />
  );
  const heading = (
    <Inline gap={0}>
      <Stack grow gap={0}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {who.name}
        </Text>
        <Text tone="muted">{SIGNER_ROLE_LABELS[who.role]}</Text>
      </Stack>
      <IconButton icon={mdiUndo} label="Undo" disabled={shapes.length === 0} onPress={() => setShapes(shapes.slice(0, -1))} />
      <IconButton icon={mdiEraser} label="Clear the signature" disabled={shapes.length === 0} onPress={() => setShapes([])} />
    </Inline>
  );
  const paper = [PAPER, { borderWidth: 1, borderColor: colors.outline }];
  const pad = (
    <DrawingPad label="Sign here" drawing={drawing} type="line" ink={SIGNATURE_INK} onShape={add} style={paper}>
      <View style={[baseline, { backgroundColor: colors.outline }]} />
    </DrawingPad>
  );
  const subject = statement.checklist ? 'the answers, remarks and photos' : 'the completed tasks';
  const meaning = <Text tone="muted">{`Sign above the line. This confirms and locks ${subject} that you have just read.`}</Text>;

  // People turn a phone on its side to sign, and the pad then needs all of its height.
  if (width > height && height < LOW_WINDOW) {
    return (
      <Screen {...screen} onBack={onBack}>
        <Inline grow gap={16} style={{ alignItems: 'stretch', padding: 12, paddingBottom: 12 + bottomInset }}>
          {pad}
          <Stack style={{ width: 250, justifyContent: 'space-between' }}>
            {heading}
            {!overtaken && meaning}
            {footer}
          </Stack>
        </Inline>
      </Screen>
    );
  }
  return (
    <Screen {...screen} onBack={onBack} footer={footer}>
      <Column style={{ flex: 1, gap: 10, paddingVertical: 12 }}>
        {heading}
        <View style={{ width: '100%', aspectRatio: BLANK.width / BLANK.height, flexShrink: 1 }}>{pad}</View>
        {meaning}
      </Column>
    </Screen>
  );
}

const baseline = { position: 'absolute', left: '8%', right: '8%', bottom: '24%', height: 1 };
