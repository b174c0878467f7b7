export { Gone as default } from '../ui/Gone';
