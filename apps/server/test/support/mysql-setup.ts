import type { TestProject } from 'vitest/node';
import { hasMysql, startMysql } from './mysql';

/** Starts one MySQL server, on which each of this project's test servers makes a database. */
export default async function setup(project: TestProject) {
  if (!hasMysql()) {
    if (process.env.CI) throw new Error('mysqld is not on PATH, and CI must test on MySQL.');
    console.warn('Skipping the tests on MySQL: mysqld is not on PATH.');
    project.config.testNamePattern = /$skipped/;
    return undefined;
  }
  // No test cuts MySQL's power, and flushing makes creating tables slow.
  const mysql = await startMysql(
    '--skip-log-bin',
    '--innodb-flush-method=nosync',
    '--performance-schema=OFF',
    // Text must survive a server that is set up like this.
    '--sql-mode=NO_BACKSLASH_ESCAPES',
  );
  project.config.env = { ...project.config.env, LECTERN_TEST_MYSQL: mysql.url };
  return () => mysql.stop();
}
