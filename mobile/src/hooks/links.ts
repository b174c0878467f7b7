import { showToast } from '../ui/Toast';
import { useServices } from './context';

export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  return (url) => void links.open(url).catch(() => showToast("Can't open this link"));
}
