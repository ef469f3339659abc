#!/usr/bin/env node
import { CommanderError } from 'commander';
import { runAdmin } from './admin/program';
import { openCollege, type College } from './college';
import { loadConfig, reportFailure } from './process';

let college: College | undefined;

try {
  await runAdmin(process.argv.slice(2), {
    open: async () => (college ??= await openCollege(loadConfig())),
    print: console.log,
  });
} catch (error) {
  // Commander has already printed its own message.
  if (error instanceof CommanderError) process.exitCode = error.exitCode;
  else reportFailure(error);
} finally {
  await college?.store.close();
}
