import { migrate } from './migrate';
import { buildServer, type Server, type ServerOptions } from './server';
import { SetupError } from './settings';

/** Closing waits for every connection, and one whose call has just been answered would otherwise idle on. */
async function shutDown({ http, context }: Server): Promise<void> {
  setInterval(() => http.server.closeIdleConnections(), 100).unref();
  // A call that takes this long is an upload, which its phone resumes by itself.
  context.shutdownSignal.addEventListener('abort', () => http.server.closeAllConnections());
  await http.close();
}

/** Migrates, listens and works the job queue until the process is asked to stop. */
export async function serve(options: ServerOptions): Promise<Server> {
  const { DATABASE_URL, HOST, PORT } = options.settings;
  await migrate(DATABASE_URL);
  const server = await buildServer(options);
  await server.initialize();
  await server.http.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new SetupError(`Cannot listen on ${HOST}:${PORT} (${error.code}): set HOST and PORT to a free address.`)
      : error;
  });
  await server.jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(server));
  return server;
}

/** Ends the process with one sentence for a fault in the set-up, and with the whole error for any other. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
