import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { isTimestamp } from '../../../common/records/validateFields';
import type { Change } from '../../../common/sync/types';
import { getAuthorizationHeaders, MEDIA_TIMEOUT_MS } from '../api/client';
import { ApiError } from '../api/errors';
import type { ApiRequest, ApiResponse, ApiSchemas } from '../api/types';

export type ServerState = Pick<ApiResponse<'pullRecords'>, 'epoch' | 'serverTime'>;

/** JSON from something other than our server must not reset the cursor or set the clock. */
function verifyServerState<Body extends ServerState>(body: Body): Body {
  if (typeof body.epoch === 'string' && isTimestamp(body.serverTime)) return body;
  throw new ApiError('invalidResponse', 'A sync response must have epoch and serverTime');
}

/** The calls of one sync run. Each uses the token that the run started with, and ends when it is aborted. */
export class SyncApi {
  constructor(
    private readonly apiClient: AxiosInstance,
    private readonly token: string,
    private readonly signal: AbortSignal,
  ) {}

  async listWorkspaces(): Promise<ApiSchemas['Workspace'][]> {
    return (await this.send<ApiResponse<'listWorkspaces'>>({ url: '/workspaces' })).workspaces;
  }

  createWorkspace(data: ApiRequest<'createWorkspace'>): Promise<ApiResponse<'createWorkspace'>> {
    return this.send({ method: 'post', url: '/workspaces', data });
  }

  async pushChanges(workspaceId: string, changes: Change[]): Promise<ApiResponse<'pushRecords'>> {
    const data: ApiRequest<'pushRecords'> = { workspaceId, changes };
    return verifyServerState(
      await this.send<ApiResponse<'pushRecords'>>({ method: 'put', url: '/records', data }),
    );
  }

  async pullPage(workspaceId: string, since: number): Promise<ApiResponse<'pullRecords'>> {
    const params = { workspaceId, since };
    return verifyServerState(await this.send<ApiResponse<'pullRecords'>>({ url: '/sync', params }));
  }

  uploadMedia(workspaceId: string, id: string, mimeType: string, bytes: Uint8Array): Promise<void> {
    return this.send({
      method: 'put',
      url: `/media/${id}`,
      params: { workspaceId },
      headers: { 'Content-Type': mimeType },
      // axios sends a view's whole buffer, which may hold more than the file.
      data: bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength),
      timeout: MEDIA_TIMEOUT_MS,
    });
  }

  async downloadMedia(workspaceId: string, id: string): Promise<Uint8Array> {
    const content = await this.send<ArrayBuffer>({
      url: `/media/${id}`,
      params: { workspaceId },
      responseType: 'arraybuffer',
      timeout: MEDIA_TIMEOUT_MS,
    });
    return new Uint8Array(content);
  }

  private async send<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, ...getAuthorizationHeaders(this.token) };
    return (await this.apiClient.request<Body>({ ...config, headers, signal: this.signal })).data;
  }
}
