import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runToCompletion } from '../tasks';
import { parseJsonInSteps } from './parse-json';

const texts = fc
  .tuple(fc.array(fc.jsonValue({ maxDepth: 3 })), fc.constantFrom(0, 2, '\t'))
  .map(([records, indent]) => JSON.stringify({ '}"[\\': 1, records }, null, indent));

test('any layout gives the result of JSON.parse', () => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(runToCompletion(parseJsonInSteps(text))).toEqual(JSON.parse(text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a text that is cut short anywhere throws', () => {
  fc.assert(
    fc.property(texts, fc.nat(), (text, length) => {
      expect(() => runToCompletion(parseJsonInSteps(text.slice(0, length % text.length)))).toThrow(SyntaxError);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('each record is a step of its own', () => {
  expect([...parseJsonInSteps(JSON.stringify({ records: Array(100).fill({}) }))].length).toBeGreaterThanOrEqual(100);
});
