import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '@/components/text';
import { KEY_MAX_FONT_SCALE, keyType, textRelief } from '@/theme/scoreboard';

interface Props extends TextProps {
  variant?: 'caption' | 'brand';
}

/** Small capitals that are cut into the body or a key. */
export function BodyLabel({ variant = 'caption', style, ...props }: Props): ReactNode {
  return (
    <Text
      centered
      variant={keyType[variant]}
      tone="inkMuted"
      maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}
      {...props}
      style={[textRelief, style]}
    />
  );
}
