import { type ReactNode, useState } from 'react';
import { ProgressBar } from '@/components/page/progress-bar';
import { Row, type RowProps } from '@/components/page/row';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { exportFamily } from './export-actions';

export function ExportRow(props: Pick<RowProps, 'title' | 'detail' | 'end'>): ReactNode {
  const session = useSession();
  const services = useServices();
  const [isBusy, run] = useBusy();
  const [progress, setProgress] = useState(0);
  const startExport = (): void => run(() => exportFamily(session, services, setProgress).finally(() => setProgress(0)));
  return (
    <Row {...props} accessory="none" isBusy={isBusy} onPress={startExport}>
      {progress > 0 && <ProgressBar label="Export" share={progress} tone="orange" />}
    </Row>
  );
}
