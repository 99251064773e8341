import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { replyWithError, unknownRoute } from './middleware/failures.js';
import { requestLog } from './middleware/requestLog.js';
import { buildRouter } from './router.js';
import { webRouter } from './web.js';

const securityHeaders = ({ crashReportOrigin }) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // react-native-web writes its styles into the page, and MapLibre starts its worker from a blob.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', crashReportOrigin].filter(Boolean),
      },
    },
  });

export function createApp({ config, park, routes }) {
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(requestLog, securityHeaders(config));
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins }));
  app.use('/api', buildRouter(routes), unknownRoute);
  app.use(webRouter(park), unknownRoute, replyWithError);
  return app;
}
