import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { mdiChevronLeft, mdiChevronRight, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import styled from 'styled-components/native';
import IconButton from '../../components/IconButton';
import { hasPointer, watchKeys } from '../../platform/deskInput';
import { color } from '../../utils/theme';
import { useZoomAndSwipe } from './useZoomAndSwipe';
import ViewerPage from './ViewerPage';

const KEY_ZOOM = 1.5;
const STEPS = [
  { name: 'previous', label: 'Previous', step: -1, icon: mdiChevronLeft, side: { left: 12 } },
  { name: 'next', label: 'Next', step: 1, icon: mdiChevronRight, side: { right: 12 } },
];

/** The current item, with its neighbours loaded and waiting on either side. */
export default function ViewerStage({ items, index, onStep, onClose, openButton }) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const current = items[index];
  const zoomable = current.hasThumbnail || (current.upload && current.kind === 'image');
  const picture = zoomable ? { width: current.width ?? stage.width, height: current.height ?? stage.height } : undefined;
  const gestures = useZoomAndSwipe({ id: current.id, index, count: items.length, stage, picture, onStep });
  const { slide, scale, x, y } = gestures.animated;
  const steps = STEPS.filter(({ step }) => items[index + step]);

  const pressKey = useEffectEvent((key) => {
    const zoom = (factor) => () => gestures.zoomBy(factor, null, true);
    const actions = { ArrowLeft: () => onStep(-1), ArrowRight: () => onStep(1), Escape: onClose, '+': zoom(KEY_ZOOM), '-': zoom(1 / KEY_ZOOM) };
    actions[key === '=' ? '+' : key]?.();
  });
  useEffect(() => watchKeys((key) => pressKey(key)), []);

  const pages = [index - 1, index, index + 1].filter((position) => stage.width > 0 && items[position]);

  return (
    <View style={{ flex: 1 }}>
      <View
        testID="viewer-stage"
        ref={gestures.view}
        style={surface}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        {...gestures.panHandlers}>
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX: slide }] }]}>
          {pages.map((position) => (
            <View key={items[position].id} aria-hidden={position !== index} style={[page, { left: position * stage.width, width: stage.width }]}>
              <ViewerPage
                item={items[position]}
                isCurrent={position === index}
                zoomStyle={position === index && { transform: [{ translateX: x }, { translateY: y }, { scale }] }}
                openButton={openButton}
                screenReaderProps={{
                  accessibilityActions: steps.map(({ name, label }) => ({ name, label })),
                  onAccessibilityAction: ({ nativeEvent }) => onStep(STEPS.find(({ name }) => name === nativeEvent.actionName).step),
                }}
              />
            </View>
          ))}
        </Animated.View>
      </View>
      {hasPointer &&
        steps.map(({ label, step, icon, side }) => (
          <Arrow key={label} {...{ label, icon }} tone="onViewer" size={32} style={side} onPress={() => onStep(step)} />
        ))}
      {hasPointer && picture && (
        <ZoomButton
          icon={gestures.zoomed ? mdiMagnifyMinusOutline : mdiMagnifyPlusOutline}
          label={gestures.zoomed ? 'Zoom out' : 'Zoom in'}
          tone="onViewer"
          onPress={() => gestures.toggleZoom()}
        />
      )}
    </View>
  );
}

// The browser must leave touches alone, or it would zoom the whole page.
const surface = { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' };
const page = { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' };

const Floating = styled(IconButton)`
  position: absolute;
  background-color: ${color('backdrop')};
`;

const Arrow = styled(Floating)`
  top: 50%;
  margin-top: -24px;
`;

const ZoomButton = styled(Floating)`
  right: 12px;
  bottom: 12px;
`;
