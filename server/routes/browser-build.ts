import path from "node:path";

import express, { Router } from "express";

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app. Any address that does not name a file is one of its screens. */
export function browserBuildRoutes(folder: string): Router {
  return Router()
    .use(
      express.static(folder, {
        setHeaders: (response, file) => {
          response.setHeader(
            "Cache-Control",
            HASHED.test(path.basename(file))
              ? "public, max-age=31536000, immutable"
              : "no-cache",
          );
        },
      }),
    )
    .get("/{*screen}", (request, response, next) => {
      if (path.extname(request.path)) return next();
      response
        .set("Cache-Control", "no-cache")
        .sendFile("index.html", { root: folder });
    });
}
