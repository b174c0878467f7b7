import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/services/context';
import { StoppedScreen } from './stopped-screen';
import { crashReport } from '@/store/crash-report';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { APP_VERSION } from './about';

export function Crash({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { sharing } = useServices();
  const [cannotShare, setCannotShare] = useState(false);
  const report = crashReport(error, `${APP_VERSION} on ${Platform.OS} ${Platform.Version}`);
  return (
    <StoppedScreen
      icon={CircleAlert}
      title="Something went wrong"
      hint="Everything that you saved is still here."
      action={{ title: 'Try again', onPress: () => void retry() }}
    >
      <Row
        title="Share a report"
        detail="It says where the app stopped. It has no names or notes."
        onPress={() => void sharing.shareText(report, 'Cleatbook crash report').catch(() => setCannotShare(true))}
      />
      {cannotShare && (
        <Text selectable variant="caption" tone="muted">
          {report}
        </Text>
      )}
    </StoppedScreen>
  );
}

/** React Native ends the app when a tap or a timer throws. This hands such an error to the boundary instead. */
export function useFatalErrors(): void {
  const [fatal, setFatal] = useState<{ error: unknown }>();
  useEffect(() => {
    if (typeof ErrorUtils === 'undefined') return undefined;
    const usual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => (isFatal ? setFatal({ error }) : usual(error, isFatal)));
    return () => ErrorUtils.setGlobalHandler(usual);
  }, []);
  if (fatal) throw fatal.error;
}
