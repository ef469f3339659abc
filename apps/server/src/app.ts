import express, { type Express, type RequestHandler } from 'express';
import type { College } from './college';
import {
  accountRoutes,
  type AccountOptions,
  RESET_PAGE_PATH,
  serveResetPage,
} from './features/accounts';
import { answerHandlers } from './features/answers';
import { contentHandlers } from './features/content';
import { essayHandlers } from './features/essays';
import { MEDIA_PATH, openVideoLinks, serveVideo } from './features/media';
import { prefsHandlers } from './features/prefs';
import { privacyHandlers } from './features/privacy';
import { progressHandlers } from './features/progress';
import { reviewHandlers } from './features/review';
import { syncHandlers } from './features/sync';
import { answerErrors } from './http/answer-errors';
import { registerContract, type Handlers } from './http/contract';
import { ApiError } from './http/errors';
import { allowOrigins, apiHeaders, pageHeaders } from './http/headers';
import { logRequests } from './http/request-log';
import { serveWebApp } from './http/web-app';
import { describeError, type Logger } from './logger';

const notFound: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address.');
};

function healthHandlers({ store }: College, log: Logger): Handlers<'health'> {
  return {
    async health() {
      try {
        await store.db.selectFrom('college').select('id').execute();
        return { ok: true };
      } catch (error) {
        log.error('Health check failed', describeError(error));
        throw new ApiError('unavailable', 'The server cannot reach its database.');
      }
    },
  };
}

export async function createApp(
  college: College,
  log: Logger,
  accountOptions: AccountOptions,
): Promise<Express> {
  const { config } = college;
  const accounts = accountRoutes(college, accountOptions);
  const links = await openVideoLinks(college);
  const app = express().disable('x-powered-by').set('trust proxy', config.trustProxy);

  if (log.isLevelEnabled('http')) app.use(logRequests(log));
  app.use('/api', apiHeaders(config, college.now));
  if (config.corsOrigins.length > 0) app.use('/api', allowOrigins(config.corsOrigins));
  app.get(`/api${MEDIA_PATH}`, serveVideo(config, links));
  registerContract(app, {
    ...accounts,
    handlers: {
      ...healthHandlers(college, log),
      ...accounts.handlers,
      ...contentHandlers(college, links),
      ...syncHandlers(college),
      ...progressHandlers(college),
      ...answerHandlers(college),
      ...reviewHandlers(college),
      ...essayHandlers(college),
      ...prefsHandlers(college),
      ...privacyHandlers(college),
    },
  });
  app.get(RESET_PAGE_PATH, serveResetPage);
  app.use('/api', notFound);

  app.use(pageHeaders(config));
  if (config.webDir) app.use(serveWebApp(config.webDir));
  return app.use(notFound, answerErrors(log));
}
