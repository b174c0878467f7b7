import { getRegionPaperSize, type PaperSize } from '@cleatbook/domain/reports/print';
import { getLocales } from 'expo-localization';
import { useSetting } from '@/features/records/use-records';
import { PAPER_SIZE } from '@/store/settings/reports';

/** The size that was last chosen on this phone, or else that of its region. */
export function usePaperSize(): [PaperSize, (paperSize: PaperSize) => void] {
  const [paperSize, setPaperSize] = useSetting(PAPER_SIZE);
  return [paperSize ?? getRegionPaperSize(getLocales()[0].regionCode), setPaperSize];
}
