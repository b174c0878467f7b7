import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Replaces a row that throws while rendering, so that the rest of the page works. New children are tried again. */
export class RowBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidUpdate(previousProps: Props, previousState: State): void {
    const shouldRetry = previousState.hasError && previousProps.children !== this.props.children;
    if (shouldRetry) this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.fallback}>
        <Text variant="detail" tone="muted">
          Can’t show this one. It is still saved.
        </Text>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { ...layout.surface, minHeight: size.row, justifyContent: 'center', paddingHorizontal: space.row },
});
