import { ApiError } from '../../server/src/http/errors';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { mapRoutes } from '../inMemoryServer/mapRoutes';

export const HOME_POINT = { lat: 30.2865, lng: 120.0712 };

/** A phone whose server has the fake map. */
export function createMapPhone() {
  const server = new InMemoryServer();
  Object.values(mapRoutes).forEach(route => server.addRoute(route));

  /** Makes an operation fail with an error code. Returns the function that restores it. */
  function refuseOperation(operationId, code, headers?) {
    const handle = () => Promise.reject(new ApiError(code, 'Refused by the test', headers));
    return server.addRoute({ ...mapRoutes[operationId], handle });
  }

  return { server, refuseOperation, adapters: createFakeAdapters(server.transport) };
}
