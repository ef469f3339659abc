import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, ROOT, startListening } from './processes';

export interface Nginx {
  url: string;
  folder: string;
  /** The access log and the error output. Whole once it has stopped. */
  stop(): Promise<string>;
}

/** Runs nginx with `site` in its http block. */
export async function startNginx(site: (port: number, folder: string) => string): Promise<Nginx> {
  const folder = await mkdtemp(join(tmpdir(), 'lectern-nginx-'));
  const port = await freePort();
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  const conf = `
    ${process.getuid?.() === 0 ? 'user root;' : ''}
    daemon off; pid ${folder}/pid; error_log stderr; events {}
    http {
      access_log off;
      ${temporary.map((name) => `${name}_temp_path ${folder}/${name};`).join(' ')}
      ${site(port, folder)}
    }`;
  await writeFile(join(folder, 'nginx.conf'), conf);
  await writeFile(join(folder, 'access.log'), '');
  const nginx = await startListening(port, [
    'nginx',
    '-e',
    'stderr',
    '-c',
    join(folder, 'nginx.conf'),
  ]);
  return {
    url: nginx.url,
    folder,
    async stop() {
      await nginx.stop();
      const log = await readFile(join(folder, 'access.log'), 'utf8');
      await rm(folder, { recursive: true, force: true });
      return log + nginx.output();
    },
  };
}

function makeCertificate(folder: string): void {
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1';
  const subject = '-subj /CN=lectern -addext subjectAltName=IP:127.0.0.1';
  const files = '-config /dev/null -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', `${request} ${subject} ${files}`.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  });
}

/** deploy/nginx.conf, changed only where an operator would. With `tls`, see `fullchain.pem`. */
export async function startDeployedNginx(options: {
  ports: number[];
  dataDir: string;
  tls: boolean;
}): Promise<Nginx> {
  const { ports, dataDir, tls } = options;
  const template = await readFile(join(ROOT, 'deploy/nginx.conf'), 'utf8');
  const nginx = await startNginx((port, folder) => {
    if (tls) makeCertificate(folder);
    return (tls ? template : template.replace(/^ *ssl_.*$/gm, ''))
      .replace('listen 443 ssl', `listen 127.0.0.1:${port}${tls ? ' ssl' : ''}`)
      .replace(
        /127\.0\.0\.1:400([12]) /g,
        (_, place) => `127.0.0.1:${ports[place - 1] ?? ports[0]} `,
      )
      .replaceAll('/etc/lectern', folder)
      .replace('/var/log/nginx/lectern.log', join(folder, 'access.log'))
      .replace('/var/lib/lectern', dataDir);
  });
  return { ...nginx, url: tls ? nginx.url.replace('http', 'https') : nginx.url };
}
