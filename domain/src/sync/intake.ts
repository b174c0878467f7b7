export { validatePush } from './validate-push';
