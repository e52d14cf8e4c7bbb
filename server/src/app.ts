import { requestId } from 'hono/request-id';
import type { Dependencies } from './dependencies.ts';
import { limitBodySize, setMaxBodySize } from './http/bodyLimit.ts';
import { handleError } from './http/errorHandler.ts';
import { limitRequestsPerIp } from './http/ipLimits.ts';
import { provideContext, recordRequest, setSecurityHeaders } from './http/middleware.ts';
import { createOpenApiDocument } from './http/openApi.ts';
import { ApiError, commonProblems } from './http/problems.ts';
import { createRouter } from './http/router.ts';
import { fontRouter } from './pages/fonts.ts';

export function createApp(dependencies: Dependencies) {
  const app = createRouter();

  for (const { bodyLimits = {} } of dependencies.modules) {
    for (const [path, maxBytes] of Object.entries(bodyLimits)) {
      app.use(path, setMaxBodySize(maxBytes));
    }
  }
  app.use(
    provideContext(dependencies),
    requestId(),
    recordRequest,
    setSecurityHeaders,
    limitRequestsPerIp,
    limitBodySize,
  );
  app.onError(handleError);
  app.notFound((c) => handleError(new ApiError(commonProblems.not_found), c));

  app.route('/', fontRouter);
  for (const router of dependencies.modules.flatMap((module) => module.routers ?? [])) {
    app.route('/', router);
  }

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (c) => c.json((openApiDocument ??= createOpenApiDocument(app))));

  return app;
}
