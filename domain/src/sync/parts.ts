export { isSame, toCanonicalText as canonical } from './equality';
export { createTombstone as tombstone, getPlainFields as plainFields } from './record-parts';
export { getFieldsTimestamp as fieldsStamp } from './stamps';
