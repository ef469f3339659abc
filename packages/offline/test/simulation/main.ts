import { simulate } from './simulate';

const [count = 1_000, first = 1] = process.argv.slice(2).map(Number);
let failed = 0;
for (let seed = first; seed < first + count; seed += 1) {
  await simulate(seed).catch((error: unknown) => {
    failed += 1;
    console.error(`${String(error)}\n`);
  });
}
console.log(`Seeds ${first} to ${first + count - 1}: ${count - failed} held, ${failed} failed.`);
process.exitCode = failed === 0 ? 0 : 1;
