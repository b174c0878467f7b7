import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, size, space } from '@/theme/tokens';
import { ButtonTextPropsContext } from './button';
import { RoundButton } from './round-button';

/** The header is pinned, so its text grows less than the page's, as a system navigation bar's does. */
const HEADER_TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

/** What every page pins under its title, such as the offline banner. */
export const PageBanners = createContext<ReactNode>(null);

export interface PageProps {
  title: string;
  /** A page about one child names the child here, unless the title does. */
  subtitle?: string;
  /** A page that was pushed goes back. A sheet closes. */
  onBack?(): void;
  onClose?(): void;
  titleAction?: { label: string; onPress(): void };
  /** One or two `RoundButton`s, or a small `Button`. */
  end?: ReactNode;
  /** A `ScrollBody`, a `GroupedList` or a `ListBody`. */
  children: ReactNode;
}

function PageHeader({ title, subtitle, onBack, onClose, titleAction, end }: Omit<PageProps, 'children'>): ReactNode {
  const [endWidth, setEndWidth] = useState(0);
  const sideWidth = Math.max(size.target, endWidth);
  const sideStyle = [styles.side, { flexBasis: sideWidth }];
  const titlesStyle = [styles.titles, { maxWidth: useMetrics().width - size.target - sideWidth - 2 * space.tight }];
  const titles = (
    <>
      <Text role="heading" variant="title" centered {...HEADER_TEXT_PROPS} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="detail" tone="muted" centered {...HEADER_TEXT_PROPS} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={layout.inline}>
      <View style={[sideStyle, layout.shrink]}>
        {onBack && <RoundButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
        {onClose && !onBack && <RoundButton icon={X} label="Close" onPress={() => onClose()} />}
      </View>
      {titleAction ? (
        <Press {...titleAction} feedback="fade" style={titlesStyle}>
          {titles}
        </Press>
      ) : (
        <View style={titlesStyle}>{titles}</View>
      )}
      <View style={sideStyle}>
        <View style={styles.end} onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}>
          <ButtonTextPropsContext value={HEADER_TEXT_PROPS}>{end}</ButtonTextPropsContext>
          {onClose && onBack && <RoundButton icon={X} label="Close" onPress={() => onClose()} />}
        </View>
      </View>
    </View>
  );
}

export function Page({ children, ...header }: PageProps): ReactNode {
  const { margin } = useMetrics();
  const { top } = useSafeAreaInsets();
  const banners = useContext(PageBanners);
  return (
    <View style={styles.page}>
      <View style={[styles.head, { paddingHorizontal: margin, paddingTop: Math.max(top + space.hair, space.inset) }]}>
        <PageHeader {...header} />
        {banners}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  head: { gap: space.tight, paddingBottom: space.card },
  // Equal sides centre the title, until it is so long that it shrinks the first to one button.
  side: { flexGrow: 1, flexDirection: 'row', minHeight: size.target },
  // Absolute, so that the controls are measured at their natural width and not at the side's.
  end: { ...layout.inline, position: 'absolute', top: 0, bottom: 0, right: 0 },
  titles: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
