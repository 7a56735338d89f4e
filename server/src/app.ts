import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerConfig } from './config';
import type { ServerContext, ServerDependencies } from './context';
import { createRouter } from './http/createRouter';
import { createErrorHandler } from './http/errorHandler';
import { ApiError } from './http/errors';
import { createRateLimiter } from './http/rateLimiter';
import { createRequestLogger } from './http/requestLogger';
import { ROUTES } from './routes';

export function createContext(
  config: ServerConfig,
  dependencies: ServerDependencies,
): ServerContext {
  const rateLimiter = createRateLimiter(dependencies.database, config.rateLimits);
  return { ...dependencies, config, rateLimiter };
}

export function createApp(config: ServerConfig, dependencies: ServerDependencies): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // No response is cacheable, so hashing each one for an ETag would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(createRouter(ROUTES, createContext(config, dependencies)));
  app.use(() => {
    throw new ApiError('routeNotFound', 'No route matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
