import {resolve} from 'node:path';
import {
  build,
  createServer,
  preview,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';

const FREE_LOOPBACK_PORT = {host: '127.0.0.1', port: 0};
const CONFIG: InlineConfig = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'error',
  server: {...FREE_LOOPBACK_PORT, watch: null, forwardConsole: false},
  preview: FREE_LOOPBACK_PORT,
  build: {outDir: resolve('build/preview'), emptyOutDir: true},
};

interface RunningPreview {
  url: string;
  close: () => Promise<void>;
}

function describeServer(server: PreviewServer | ViteDevServer): RunningPreview {
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('the preview server reported no local URL');
  }
  return {url, close: () => server.close()};
}

/** Serves the preview as `npm run dev` does, with React's warnings. */
export async function startPreview(): Promise<RunningPreview> {
  const server = await createServer(CONFIG);
  return describeServer(await server.listen());
}

/** Serves an optimized build, whose pages load and run several times faster. */
export async function startBuiltPreview(): Promise<RunningPreview> {
  await build({...CONFIG, define: {__DEV__: 'false'}});
  return describeServer(await preview(CONFIG));
}
