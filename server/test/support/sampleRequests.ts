import { randomUUID } from 'node:crypto';
import { getPoint } from '../../dev/syntheticMap';
import { createActivationCodes } from '../../src/entitlements/activationCodes';
import { ROUTES } from '../../src/routes';
import { addMember, buildRecord, createImage, createInviteCode, createWorkspace } from './fixtures';
import { generateEmail } from './testServer';

const POINT = getPoint(0, 2);
const jpeg = await createImage().jpeg().toBuffer();

const nameWorkspace = ({ workspace }) => ({ params: { id: workspace.id } });
const namePhoto = ({ workspace }) => ({
  params: { id: 'photo' },
  query: { workspaceId: workspace.id },
});

/** For each operation, builds a request that is valid if its caller has access to `workspace`. */
const REQUEST_BUILDERS = {
  getHealth: () => ({}),
  requestSignInCode: () => ({ body: { email: generateEmail(), language: 'en' } }),
  async verifySignInCode({ server }) {
    const email = generateEmail();
    await server.client.post('/auth/request').send({ email }).expect(204);
    return { body: { email, code: server.mailer.findLastMail(email).code } };
  },
  signOut: () => ({}),
  getAccount: () => ({}),
  deleteAccount: () => ({}),
  getEntitlement: () => ({}),
  async redeemActivationCode({ server }) {
    const [code] = await createActivationCodes(server.database, 'yearly', 1);
    return { body: { planId: 'yearly', code } };
  },
  listWorkspaces: () => ({}),
  createWorkspace: () => ({ body: { id: randomUUID(), name: '看房' } }),
  joinWorkspace: async ({ workspace }) => ({ body: { code: await createInviteCode(workspace) } }),
  renameWorkspace: scene => ({ ...nameWorkspace(scene), body: { name: '换车' } }),
  deleteWorkspace: nameWorkspace,
  createInvite: nameWorkspace,
  listMembers: nameWorkspace,
  removeMember: async ({ server, workspace }) => ({
    params: { id: workspace.id, accountId: (await addMember(server, workspace)).id },
  }),
  leaveWorkspace: nameWorkspace,
  pushRecords: ({ workspace }) => ({
    body: { workspaceId: workspace.id, changes: [buildRecord('home'), buildRecord('photo')] },
  }),
  pullRecords: ({ workspace }) => ({ query: { workspaceId: workspace.id, since: 0 } }),
  uploadMedia: scene => ({ ...namePhoto(scene), body: jpeg }),
  async downloadMedia(scene) {
    await scene.workspace.upload('photo', jpeg).expect(204);
    return namePhoto(scene);
  },
  searchPlaces: () => ({ query: { q: '西湖', ...POINT } }),
  listLandmarks: () => ({ query: { ...POINT, radiusM: 2000 } }),
  findNearestMetroStation: () => ({ query: POINT }),
  calculateRoute: () => ({
    body: { origin: POINT, destination: getPoint(6, 2), travelMode: 'driving' },
  }),
  importText: () => ({ body: { mode: 'buy', text: '望京西园 3室2厅 89平 500万' } }),
};

/** Creates a workspace, and a valid request of the operation on it. */
export async function prepareRequest(server, operationId) {
  const workspace = await createWorkspace(server);
  return { workspace, request: await REQUEST_BUILDERS[operationId]({ server, workspace }) };
}

export function sendRequest(client, operationId, { params = {}, query = {}, body = undefined }) {
  const route = ROUTES.find(candidate => candidate.operationId === operationId);
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const request = client[route.method](path).query(query);
  return Buffer.isBuffer(body)
    ? request.type('image/jpeg').send(body)
    : request.type('json').send(JSON.stringify(body));
}
