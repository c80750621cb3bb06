import { useServices } from './useAppContext';
import { useRunAction } from './useRunAction';

/** Opens a URL outside the app, and shows a failure as a toast. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const runAction = useRunAction();
  return (url) => void runAction(() => links.openUrl(url));
}
