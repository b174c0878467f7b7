import { routes } from './routes';

/** Lets the first screen finish rendering. */
const PRELOAD_DELAY_MS = 200;
const PRELOAD_INTERVAL_MS = 5;

/**
 * Evaluates the route modules one at a time, so that the first tap on a screen does not wait for its libraries to load.
 * Returns a function that cancels the remaining ones.
 */
export function preloadRoutes(): () => void {
  const pendingKeys = routes.keys();
  let timer = setTimeout(loadNextRoute, PRELOAD_DELAY_MS);
  function loadNextRoute(): void {
    const key = pendingKeys.pop();
    if (key === undefined) return;
    routes(key);
    timer = setTimeout(loadNextRoute, PRELOAD_INTERVAL_MS);
  }
  return () => clearTimeout(timer);
}
