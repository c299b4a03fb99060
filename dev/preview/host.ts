import {Agent} from 'node:https';
import {json} from 'node:stream/consumers';
import type {Connect, InlineConfig, ProxyOptions} from 'vite';
import type {Backend} from '../backend';
import type {HttpCoreMode} from '../standIns/core/httpCore';
import {PANEL_PATH, PROXY_PATH} from './addresses';
import type {BackOffice, BackOfficeChange} from './backOffice';
import {viteConfig} from './viteConfig';

const proxyTo = ({url, certificate}: Backend): ProxyOptions => ({
  target: url,
  changeOrigin: true,
  agent: new Agent({ca: certificate.cert, keepAlive: true}),
  rewrite: path => path.slice(PROXY_PATH.length),
  // Vite would answer 502, but a phone gets no reply from a server that is down.
  configure: proxy =>
    proxy.on('error', (_error, _request, reply) => reply.destroy()),
});

function answerPanel({
  core,
  mail,
  controls,
  server,
}: Backend): Connect.NextHandleFunction {
  let coreMode: HttpCoreMode = 'recommendation';

  async function apply(change: BackOfficeChange) {
    if (change.coreMode) {
      core.setMode((coreMode = change.coreMode));
    }
    if (change.decision) {
      const {applicationId, verdict} = change.decision;
      core.decide(applicationId, verdict);
      // The server would ask the core again by itself, but only minutes later.
      await server.services.write(async tx =>
        tx.enqueue('qualify', {applicationId}),
      );
    }
    controls.clockOffsetMs = change.clockOffsetMs ?? controls.clockOffsetMs;
    controls.isRoutingDown = change.isRoutingDown ?? controls.isRoutingDown;
  }

  const read = (): BackOffice => ({
    coreMode,
    isRoutingDown: controls.isRoutingDown,
    clockOffsetMs: controls.clockOffsetMs,
    referrals: core.accounts
      .filter(({status}) => status === 'referred')
      .map(({applicationId, coreRef, clientName}) => ({
        applicationId,
        coreRef,
        applicant: clientName,
      }))
      .reverse(),
    mail: mail.inbox.toReversed(),
  });

  return async (request, reply) => {
    try {
      if (request.method === 'PATCH') {
        await apply((await json(request)) as BackOfficeChange);
      }
      reply
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify(read()));
    } catch (error) {
      reply.writeHead(400, {'content-type': 'text/plain'}).end(String(error));
    }
  };
}

/** Joins Vite, whether it serves the source or a build, to a running backend. */
function hostOptions(backend: Backend, port: number): InlineConfig {
  const mount = ({middlewares}: {middlewares: Connect.Server}) => {
    middlewares.use(PANEL_PATH, answerPanel(backend));
  };
  const listening = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {[`${PROXY_PATH}/`]: proxyTo(backend)},
  };
  return {
    plugins: [
      {name: 'panel', configureServer: mount, configurePreviewServer: mount},
    ],
    server: listening,
    preview: listening,
  };
}

// Vite is an ES module, which this CommonJS package can load only with import().

/** Serves the source, and refreshes the page as it changes. */
export async function servePreview(backend: Backend, port: number) {
  const {createServer, mergeConfig} = await import('vite');
  const {default: react} = await import('@vitejs/plugin-react');
  const config = mergeConfig(viteConfig('development'), {
    plugins: [react()],
    server: {warmup: {clientFiles: ['phone.tsx', 'panel/Workbench.tsx']}},
  });
  const vite = await createServer(
    mergeConfig(config, hostOptions(backend, port)),
  );
  return vite.listen();
}

export async function buildPreview() {
  const {build} = await import('vite');
  await build(viteConfig('production'));
}

/** Serves the last build on a free port. */
export async function serveBuiltPreview(backend: Backend) {
  const {preview} = await import('vite');
  return preview({
    ...viteConfig('production'),
    ...hostOptions(backend, 0),
    logLevel: 'silent',
  });
}
