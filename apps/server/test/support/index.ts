export { createClient, type Answer } from './client';
export type { CourseSpec } from './courses';
export { createDatabase, hasMysql, startMysql } from './mysql';
export {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestStudent,
} from './test-server';
export { startDeployedNginx, startNginx } from './nginx';
export {
  cleanEnv,
  freePort,
  ROOT,
  startListening,
  startServerProcess,
  type Listening,
} from './processes';
export { addCrowd } from './crowd';
