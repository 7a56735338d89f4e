import { describe, expect, it } from 'vitest';
import { FAKE_MAP_SERVICES } from '../dev/fakeMapServices';
import { setPro } from '../dev/testAccounts';
import { ROUTES } from '../src/routes';
import { addMember } from './support/fixtures';
import { prepareRequest, sendRequest } from './support/sampleRequests';
import { startTestServer } from './support/testServer';

const server = await startTestServer({ dependencies: FAKE_MAP_SERVICES });

const CALLERS = {
  'signed-out': async () => server,
  // The workspace's owner after a lapse, so that only Pro is missing.
  async free({ owner }) {
    await setPro(server.database, owner.email, false);
    return owner;
  },
  'non-member': () => server.createUser(),
  member: workspace => addMember(server, workspace),
  owner: async ({ owner }) => owner,
};

// prettier-ignore
const EXPECTED_STATUSES = {
  //                        signed-out  free  non-member  member  owner
  getHealth:               [200,        200,  200,        200,    200],
  requestSignInCode:       [204,        204,  204,        204,    204],
  verifySignInCode:        [200,        200,  200,        200,    200],
  signOut:                 [401,        204,  204,        204,    204],
  getAccount:              [401,        200,  200,        200,    200],
  deleteAccount:           [401,        204,  204,        204,    204],
  getEntitlement:          [401,        200,  200,        200,    200],
  redeemActivationCode:    [401,        200,  200,        200,    200],
  listWorkspaces:          [401,        200,  200,        200,    200],
  createWorkspace:         [401,        402,  200,        200,    200],
  joinWorkspace:           [401,        402,  200,        200,    200],
  renameWorkspace:         [401,        200,  403,        403,    200],
  deleteWorkspace:         [401,        204,  403,        403,    204],
  createInvite:            [401,        402,  403,        403,    200],
  listMembers:             [401,        200,  403,        200,    200],
  removeMember:            [401,        204,  403,        403,    204],
  leaveWorkspace:          [401,        409,  403,        204,    409],
  pushRecords:             [401,        402,  403,        200,    200],
  pullRecords:             [401,        402,  403,        200,    200],
  uploadMedia:             [401,        402,  403,        204,    204],
  downloadMedia:           [401,        402,  403,        200,    200],
  searchPlaces:            [200,        200,  200,        200,    200],
  listLandmarks:           [200,        200,  200,        200,    200],
  findNearestMetroStation: [200,        200,  200,        200,    200],
  calculateRoute:          [200,        200,  200,        200,    200],
  importText:              [401,        402,  200,        200,    200],
};

it('has a row for every route', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(
    ROUTES.map(route => route.operationId).sort(),
  );
});

describe.each(Object.keys(EXPECTED_STATUSES))('%s', operationId => {
  const cases = Object.keys(CALLERS).map((caller, index) => [
    EXPECTED_STATUSES[operationId][index],
    caller,
  ]);

  it.each(cases)('answers %i to the %s caller', async (expectedStatus, caller) => {
    const { workspace, request } = await prepareRequest(server, operationId);
    const { client } = await CALLERS[caller](workspace);
    await sendRequest(client, operationId, request).expect(expectedStatus);
  });
});

it('lets a member whose Pro lapsed leave', async () => {
  const { workspace, request } = await prepareRequest(server, 'leaveWorkspace');
  const member = await addMember(server, workspace);
  await setPro(server.database, member.email, false);
  await sendRequest(member.client, 'leaveWorkspace', request).expect(204);
});

it("does not extend the owner's Pro to a member", async () => {
  const { workspace, request } = await prepareRequest(server, 'pullRecords');
  const member = await addMember(server, workspace);
  await setPro(server.database, member.email, false);
  await sendRequest(member.client, 'pullRecords', request).expect(402);
});

it('has no dev route', async () => {
  await server.client.post('/dev/sessions').send({ email: 'name@example.test' }).expect(404);
});
