import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ComponentType, createContext, createElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, space } from '@/theme/tokens';
import { type Action, Button } from './button';
import { IsOnCardContext } from './card';

interface Props {
  text: string;
  isError?: boolean;
  icon?: Glyph;
  action?: Action;
}

export type NoticeViewProps = Props & { icon: Glyph };

function PageNotice({ text, isError, icon, action }: NoticeViewProps): ReactNode {
  const { isLargeType } = useMetrics();
  const button = action && (
    <IsOnCardContext value>
      <Button kind="accent" shape="pill" {...action} />
    </IsOnCardContext>
  );
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <View style={layout.inline}>
        <Icon glyph={icon} size={18} tone={isError ? 'red' : 'muted'} />
        <Text variant="detail" tone={isError ? 'red' : 'text'} style={layout.fill}>
          {text}
        </Text>
        {!isLargeType && button}
      </View>
      {isLargeType && button}
    </View>
  );
}

/** Lets another layer draw the notices inside it in its own style. */
export const NoticeViewContext = createContext<ComponentType<NoticeViewProps>>(PageNotice);

/** A banner: one sentence about the state of things, with at most one thing to do about it. */
export function Notice({ icon, ...props }: Props): ReactNode {
  return createElement(useContext(NoticeViewContext), { ...props, icon: icon ?? (props.isError ? CircleAlert : Info) });
}

const styles = StyleSheet.create({
  notice: {
    gap: space.tight,
    padding: 10,
    paddingLeft: space.inset,
    borderRadius: radius.control,
    backgroundColor: color.card,
  },
});
