import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import type { Action } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { type Glyph, Icon } from '@/components/icon';
import { Page } from '@/components/page/page';

interface Props {
  icon: Glyph;
  title: string;
  hint: string;
  action: Action;
  children?: ReactNode;
}

/** Takes the place of the whole app, with the one thing that gets it going again. */
export function StoppedScreen({ icon, action, children, ...words }: Props): ReactNode {
  return (
    <Page title="Cleatbook">
      <ScrollBody action={action}>
        <View style={styles.message}>
          <Icon glyph={icon} size={48} tone="muted" />
          <EmptyState {...words} />
        </View>
        {children}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', marginTop: '25%' } });
