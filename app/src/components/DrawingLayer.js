import { Fragment, memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { renderDrawing } from '@teamcase/domain/drawing';

// An SVG text in a browser would otherwise have serifs.
const fontFamily = Platform.select({ web: 'system-ui, sans-serif' });

/** A drawing over its whole parent, placed as a picture of its proportions would be: contained in it, or to `cover` it. */
function DrawingLayer({ drawing, cover }) {
  if (!drawing) return null;
  const { width, height, paths, texts } = renderDrawing(drawing);
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio={`xMidYMid ${cover ? 'slice' : 'meet'}`}>
        {paths.map((path, index) => (
          <Path key={index} {...path} fill="none" strokeLinecap="round" strokeLinejoin="round" />
        ))}
        {texts.map(({ text, box, ...place }, index) => (
          <Fragment key={index}>
            <Rect {...box} rx={box.height / 5} />
            <Text {...place} textAnchor="middle" fontFamily={fontFamily} fontWeight="600">
              {text}
            </Text>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

export default memo(DrawingLayer);

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' } });
