export { buildPreview as default } from '../support/preview';
