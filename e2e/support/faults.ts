/** The message of every error that a test causes on purpose. */
export const PLANTED_FAULT = 'A planted fault';

/** A script for the page, after which its database, which lives in a worker, can only roll back. */
export const BREAK_DATABASE = `{
  globalThis.realPost ??= Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (call) {
    if (call.data?.source !== 'ROLLBACK') throw new Error('${PLANTED_FAULT}');
    realPost.call(this, call);
  };
  undefined;
}`;

export const MEND_DATABASE = 'void (Worker.prototype.postMessage = realPost)';
