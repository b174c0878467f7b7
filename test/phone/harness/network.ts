import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { network } from '../mocks/network';
import { createSystemState, lifecycle } from './system';

/** The address that the app under test uses. Only its requests go offline, are stubbed and are recorded. */
export const APP_SERVER_URL = 'https://cleatbook.test';

interface Reply {
  status?: number;
  body: any;
}

interface RecordedRequest {
  route: string;
  body: any;
  params: any;
}

type RouteHandler = (request: RecordedRequest) => Reply | Promise<Reply>;

export const transport = createSystemState(() => ({
  serverUrl: '',
  stubs: new Map<string, RouteHandler>(),
  requests: [] as RecordedRequest[],
}));

/** Requests on the loopback socket, which take real time while the clock is fake. */
export const pendingRequests = new Set<Promise<unknown>>();

/** Ends held pulls. */
export const serverEvents = new EventEmitter<{ change: [] }>().setMaxListeners(0);

let processId = 0;
lifecycle.on('kill', () => {
  processId++;
  serverEvents.removeAllListeners();
});

function sendToServer(config: InternalAxiosRequestConfig): Promise<Reply> {
  const url = axios.getUri({ ...config, baseURL: transport.serverUrl, allowAbsoluteUrls: false });
  const reply = new Promise<Reply>((resolve, reject) => {
    request(url, { method: config.method, headers: config.headers.toJSON(true), agent: false }, (response) => {
      text(response).then((body) => resolve({ status: response.statusCode, body }), reject);
    })
      .on('error', reject)
      .end(config.data);
  }).finally(() => pendingRequests.delete(reply));
  pendingRequests.add(reply);
  return reply;
}

/** The in-memory server answers at once, so an empty pull is held here, on the fake clock. */
async function sendAndHold(config: InternalAxiosRequestConfig): Promise<Reply> {
  const change = new Promise<void>((resolve) => serverEvents.once('change', resolve));
  const reply = await sendToServer(config);
  if (!config.params?.wait || JSON.parse(reply.body).records?.length !== 0) return reply;
  await Promise.race([change, new Promise((resolve) => setTimeout(resolve, config.params.wait * 1000))]);
  return config.signal?.aborted ? reply : sendToServer(config);
}

async function sendFromApp(config: InternalAxiosRequestConfig): Promise<Reply> {
  const senderId = processId;
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (network.type === 'NONE') throw networkError;
  const route = `${config.method!.toUpperCase()} ${config.url}`;
  const recorded = { route, body: config.data && JSON.parse(config.data), params: config.params };
  transport.requests.push(recorded);
  const reply = await (transport.stubs.get(route)?.(recorded) ?? sendAndHold(config));
  if (network.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, network.latencyMs));
  if (senderId !== processId) return new Promise(() => {});
  if (network.type === 'NONE') throw networkError;
  return reply;
}

axios.defaults.adapter = async (config) => {
  const { status = 200, body } = await new Promise<Reply>((resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    (config.baseURL === APP_SERVER_URL ? sendFromApp(config) : sendToServer(config)).then(resolve, reject);
  });
  const response = { status, statusText: '', headers: {}, config, data: body };
  if (config.validateStatus?.(status) === false) throw new AxiosError(`HTTP ${status}`, '', config, {}, response);
  return response;
};

/** Answers a route that the in-memory server lacks, as in `stubRoute('POST /families/invites', () => ({ body }))`. */
export function stubRoute(route: string, handler: RouteHandler) {
  transport.stubs.set(route, handler);
}

export function listRequests(route: string) {
  return transport.requests.filter((recorded) => recorded.route === route);
}
