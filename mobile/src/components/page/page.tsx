import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { RoundButton } from './round-button';
import { Text } from '@/components/text';
import { color, layout, size, space } from '@/theme/tokens';

/** In characters. A longer title uses the smaller heading style. */
const MAX_TITLE_LENGTH = { regular: 16, narrow: 13 };

/** What every page pins under its title, such as the offline banner. */
export const PageBanners = createContext<ReactNode>(null);

export interface PageProps {
  title: string;
  subtitle?: string;
  /** A page that was pushed goes back. A sheet closes. */
  onBack?(): void;
  onClose?(): void;
  titleAction?: { label: string; onPress(): void };
  end?: ReactNode;
  /** A `ScrollBody` or a `ListBody`. */
  children: ReactNode;
}

export function Page({ title, subtitle, onBack, onClose, titleAction, end, children }: PageProps): ReactNode {
  const { margin, isNarrow } = useMetrics();
  const { top } = useSafeAreaInsets();
  const banners = useContext(PageBanners);
  const isLongTitle = title.length > (isNarrow ? MAX_TITLE_LENGTH.narrow : MAX_TITLE_LENGTH.regular);
  const heading = (
    <Text role="heading" variant={isLongTitle ? 'section' : 'title'} numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <View style={styles.page}>
      <View
        style={[styles.head, { paddingHorizontal: margin, paddingTop: Math.max(top + space.tight, space.section) }]}
      >
        <View style={layout.inline}>
          {onBack && (
            <RoundButton isBare icon={ChevronLeft} label="Back" onPress={() => onBack()} style={styles.back} />
          )}
          {titleAction ? (
            <Press {...titleAction} style={styles.title}>
              {heading}
            </Press>
          ) : (
            <View style={styles.title}>{heading}</View>
          )}
          {end}
          {onClose && <RoundButton icon={X} label="Close" onPress={() => onClose()} />}
        </View>
        {!!subtitle && (
          <Text variant="detail" tone="muted" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {banners}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  head: { gap: space.tight, paddingBottom: space.card },
  back: { marginLeft: -space.card, marginRight: -space.tight },
  title: { ...layout.fill, minHeight: size.target, justifyContent: 'center' },
  subtitle: { marginTop: -space.tight },
});
