import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { mapProps } from './map-props';

const DEFAULT_FONT_SIZE = 16;

type FontProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

function scaleProps<Props extends FontProps>(props: Props, fontScale: number): Props {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Makes the browser's text size stand in for the phone's. React Native for Web always reports a `fontScale` of 1 and
 * scales no text, so both are wrapped here.
 */
export function emulateFontScale(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
  if (fontScale === 1) return;

  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  mapProps(Text, (props) => scaleProps(props, fontScale));
  mapProps(TextInput, (props) => scaleProps(props, fontScale));
}
