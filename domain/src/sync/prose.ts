export { getVersionId as nameOf, type TextVersion as Version } from './long-text';
