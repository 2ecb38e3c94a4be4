import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { mdiArrowTopRight, mdiCircleOutline, mdiDraw, mdiEraser, mdiFormatText, mdiUndo } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import { blankDrawing, excessOf, INKS, MARKUP_INK } from '@teamcase/domain/drawing';
import Button from '../../components/Button';
import DrawingPad from '../../components/DrawingPad';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import Touchable from '../../components/Touchable';
import { useThumbnail } from '../../queries/mediaAddresses';
import { useQueuedUri } from '../../queries/uploads';
import { radii } from '../../utils/theme';
import MarkupTextSheet from './MarkupTextSheet';
import { useMarkup } from './useMarkup';
import ViewerActions from './ViewerActions';
import ViewerPage from './ViewerPage';

const TOOLS = [
  { type: 'arrow', label: 'Arrow', icon: mdiArrowTopRight, hint: 'Drag towards what the arrow points at.' },
  { type: 'circle', label: 'Circle', icon: mdiCircleOutline, hint: 'Drag across what the circle goes round.' },
  { type: 'line', label: 'Freehand', icon: mdiDraw, hint: 'Draw on the photo.' },
  { type: 'text', label: 'Text', icon: mdiFormatText, hint: 'Tap where the text goes.' },
];

/** A photo's upright proportions, from the server or else from a copy on the device. Undefined while they load, null if there are none. */
function usePictureSize(item) {
  const thumbnail = useThumbnail(item);
  const queued = useQueuedUri(item.upload);
  // A small photo gets no thumbnail before it is sent.
  const uri = thumbnail === null && item.upload ? (queued ?? undefined) : thumbnail;
  const [measured, setMeasured] = useState(undefined);
  useEffect(
    () =>
      void (
        uri &&
        Image.getSize(
          uri,
          (width, height) => setMeasured({ width, height }),
          () => setMeasured(null)
        )
      ),
    [uri]
  );
  if (item.width) return item;
  return measured ?? (uri === null ? null : measured);
}

export default function MarkupEditor({ caseRecord, item, onClose }) {
  const toast = useToast();
  const size = usePictureSize(item);
  const { markup, change } = useMarkup(caseRecord, item);
  const [history, setHistory] = useState([]);
  const [tool, setTool] = useState(TOOLS[0]);
  const [ink, setInk] = useState(MARKUP_INK);
  const [unwritten, setUnwritten] = useState(null);
  const drawing = markup ?? (size && blankDrawing(size));

  const setShapes = (shapes) => change(shapes.length > 0 ? { ...drawing, shapes } : null);
  function replaceShapes(shapes) {
    const excess = excessOf(shapes);
    if (excess) return toast(excess);
    setHistory([...history, drawing.shapes]);
    setShapes(shapes);
  }
  // Past this visit's changes, it takes back the marks of earlier ones.
  function undo() {
    setShapes(history.at(-1) ?? drawing.shapes.slice(0, -1));
    setHistory(history.slice(0, -1));
  }
  const add = (shape) => replaceShapes([...drawing.shapes, shape]);

  return (
    <Stack grow gap={0}>
      <Inline gap={4} style={{ padding: 6, paddingLeft: 16, paddingRight: 12 }}>
        <Text role="heading" aria-level={1} variant="large" bold tone="onViewer" style={{ flex: 1 }}>
          Mark up
        </Text>
        <IconButton icon={mdiUndo} label="Undo" tone="onViewer" disabled={!markup && history.length === 0} onPress={undo} />
        <IconButton icon={mdiEraser} label="Remove all marks" tone="onViewer" disabled={!markup} onPress={() => replaceShapes([])} />
        <Button compact label="Done" style={{ paddingHorizontal: 22 }} onPress={onClose} />
      </Inline>
      {drawing ? (
        <DrawingPad label="Photo to draw on" drawing={drawing} type={tool.type} ink={ink} onShape={tool.type === 'text' ? setUnwritten : add}>
          <ViewerPage item={{ ...item, markup: null }} />
        </DrawingPad>
      ) : (
        <Stack grow style={{ justifyContent: 'center', padding: 32 }}>
          <Text variant="large" tone="onViewer" center>
            {size === null ? 'This device cannot show the photo yet. Mark it up once it has been sent, with a connection.' : 'Preparing the photo…'}
          </Text>
        </Stack>
      )}
      <Text variant="caption" tone="onBandMuted" center style={{ paddingTop: 8 }}>
        {tool.hint}
      </Text>
      <Inks value={ink} onChange={setInk} />
      <ViewerActions label="Tool" actions={TOOLS.map((other) => ({ ...other, chosen: other === tool, onPress: () => setTool(other) }))} />
      {unwritten && <MarkupTextSheet onAdd={(text) => add({ ...unwritten, text })} onClose={() => setUnwritten(null)} />}
    </Stack>
  );
}

function Inks({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <Inline role="radiogroup" aria-label="Colour" style={{ justifyContent: 'center' }}>
      {Object.entries(INKS).map(([ink, { label, color }]) => (
        <Touchable key={ink} role="radio" label={label} aria-checked={ink === value} style={swatch} onPress={() => onChange(ink)}>
          <View style={[ring, { borderColor: ink === value ? colors.onViewer : 'transparent' }]}>
            <View style={[disc, { backgroundColor: color, borderColor: colors.onBandMuted }]} />
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

const swatch = { alignItems: 'center', borderRadius: radii.pill };
const ring = { padding: 3, borderWidth: 2, borderRadius: radii.pill };
const disc = { width: 26, height: 26, borderWidth: 1, borderRadius: radii.pill };
