import { randomInt } from 'node:crypto';
import { runHistories } from './history';

// npm run soak -- [histories] [first seed]
const [count = 2000, first = randomInt(1e9)] = process.argv.slice(2).map(Number);
console.log(`${count} histories, from seed ${first}`);
const seeds = Array.from({ length: count }, (_, index) => first + index);
const failures = await runHistories(seeds, (done) => done % 100 === 0 && console.log(`${done} run`));
for (const failure of failures) console.error(failure);
console.log(`${count - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
