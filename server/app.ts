import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";

import { apiRoutes } from "./routes/api";
import { browserBuildRoutes } from "./routes/browser-build";
import { sendError } from "./routes/replies";
import type { Backend } from "./services/backend";

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The page may sign in to any server that the app accepts.
      connectSrc: [
        "'self'",
        "https:",
        "http://localhost:*",
        "http://127.0.0.1:*",
      ],
      imgSrc: ["'self'", "data:", "blob:"],
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

/** `webRoot` is the folder of the browser build; without it only the API is served. */
export function createApp(backend: Backend, webRoot?: string): Express {
  const app = express();
  // A proxy on the same machine says which client a failed sign-in came from.
  app.set("trust proxy", "loopback");
  app.use(securityHeaders, compression());
  app.use("/api", apiRoutes(backend));
  if (webRoot) app.use(browserBuildRoutes(webRoot));
  return app.use(sendError);
}
