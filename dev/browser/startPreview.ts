import {createServer} from 'vite';

/** Serves the preview on a free loopback port. */
export async function startPreview(): Promise<{
  url: string;
  close: () => Promise<void>;
}> {
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
    server: {host: '127.0.0.1', port: 0, watch: null, forwardConsole: false},
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('the preview server reported no local URL');
  }
  return {url, close: () => server.close()};
}
