import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { Change } from '../../../common/sync/types';
import { getAuthorizationHeaders, MEDIA_TIMEOUT_MS } from '../api/client';
import type { ApiRequest, ApiResponse, ApiSchemas } from '../api/types';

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

  pushChanges(workspaceId: string, changes: Change[]): Promise<ApiResponse<'pushRecords'>> {
    const data: ApiRequest<'pushRecords'> = { workspaceId, changes };
    return this.send({ method: 'put', url: '/records', data });
  }

  pullPage(workspaceId: string, since: number): Promise<ApiResponse<'pullRecords'>> {
    return this.send({ url: '/sync', params: { workspaceId, since } });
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
