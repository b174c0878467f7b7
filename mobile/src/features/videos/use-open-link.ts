import { showToast } from '@/components/overlay/toast';
import { useServices } from '@/services/context';

export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  return (url) => void links.open(url).catch(() => showToast("Can't open this link"));
}
