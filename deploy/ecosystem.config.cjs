// pm2 start deploy/ecosystem.config.cjs, from the folder that holds your .env
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const root = join(__dirname, '..');
const checkout = existsSync(join(root, 'apps/server'));

// The upstream block of nginx.conf lists the same ports.
const ports = (process.env.LECTERN_PORTS ?? '4001,4002').split(',');

module.exports = {
  apps: ports.map((port) => ({
    name: `lectern-${port}`,
    script: join(root, checkout ? 'apps/server/dist/main.js' : 'dist/main.js'),
    cwd: process.cwd(),
    env: {
      PORT: port,
      NGINX_VIDEO_PATH: '/internal/videos/',
      ...(checkout && { WEB_DIR: join(root, 'apps/mobile/dist/web') }),
    },
    wait_ready: true,
    listen_timeout: 30_000,
    // The server gives open requests five seconds, then finishes sending mail.
    kill_timeout: 30_000,
    exp_backoff_restart_delay: 200,
  })),
};
