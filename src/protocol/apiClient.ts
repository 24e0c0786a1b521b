import { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError, type ProblemCode } from './ApiError';
import { synchronizeClock } from './serverClock';
import type { BodyOf, HttpMethod, ParametersOf, PathOf, ResponseOf, Schemas } from './types';

/** Without its broker the API still signs users in and latches stops, so that is not offline. */
const OFFLINE_CODES: ProblemCode[] = ['unreachable', 'service_unavailable'];

type RequestOptions<Method extends HttpMethod, Path extends PathOf<Method>> = ParametersOf<
  Method,
  Path
> &
  (undefined extends BodyOf<Method, Path>
    ? { body?: BodyOf<Method, Path> }
    : { body: BodyOf<Method, Path> }) & { signal?: AbortSignal };

type RequestArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

type RequestFunction<Method extends HttpMethod> = <Path extends PathOf<Method>>(
  path: Path,
  ...options: RequestArguments<RequestOptions<Method, Path>>
) => Promise<ResponseOf<Method, Path>>;

export interface AuthorizedRequest {
  url: string;
  headers: Record<string, string>;
}

export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> } & {
  /** The URL and headers of a GET request, for a download that bypasses this client. */
  describeRequest: <Path extends PathOf<'get'>>(
    path: Path,
    options: ParametersOf<'get', Path>,
  ) => AuthorizedRequest;
};

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

interface ApiClientOptions {
  http: AxiosInstance;
  token: string | undefined;
  onUnauthenticated: () => void;
  onReachability: (isReachable: boolean) => void;
}

/** A failure without a problem document came from the network or a proxy, not from the API. */
function toApiError(error: unknown): ApiError {
  const problem = isAxiosError<Schemas['Problem'] | undefined>(error) && error.response?.data;
  if (problem && problem.code) return new ApiError(problem);
  return new ApiError({ code: 'unreachable', status: 0, detail: String(error) });
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { http, token, onUnauthenticated, onReachability } = clientOptions;
  const authHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  let requestCount = 0;
  let newestAnsweredRequestNumber = 0;

  // One stalled request must not disable the controls after a later request has been answered.
  function reportReachability(requestNumber: number, isReachable: boolean): void {
    if (requestNumber < newestAnsweredRequestNumber) return;
    if (isReachable) newestAnsweredRequestNumber = requestNumber;
    onReachability(isReachable);
  }

  function toConfig(path: string, options: UntypedOptions): AxiosRequestConfig {
    return {
      url: path.replace(/{(\w+)}/g, (_, name: string) =>
        encodeURIComponent(String(options.path?.[name])),
      ),
      params: options.query,
      paramsSerializer: { indexes: null },
      headers: { ...authHeaders, ...options.header },
      data: options.body,
      signal: options.signal,
    };
  }

  function bindMethod(method: HttpMethod) {
    return async (path: string, options: UntypedOptions = {}): Promise<unknown> => {
      const requestNumber = ++requestCount;
      try {
        const response = await http.request({ method, ...toConfig(path, options) });
        synchronizeClock(response.headers.date);
        reportReachability(requestNumber, true);
        return response.data;
      } catch (error) {
        if (isCancel(error)) throw error;
        const apiError = toApiError(error);
        reportReachability(requestNumber, !OFFLINE_CODES.includes(apiError.code));
        if (token && apiError.status === 401) onUnauthenticated();
        throw apiError;
      }
    };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    describeRequest: (path: string, options: UntypedOptions): AuthorizedRequest => ({
      url: http.getUri(toConfig(path, options)),
      headers: authHeaders,
    }),
  } as ApiClient;
}
