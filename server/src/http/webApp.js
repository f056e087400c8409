import { join } from "node:path";
import express from "express";
import helmet from "helmet";

/** Serves the web build. A path that is no file is one of the app's own links. */
export function webApp(root) {
  const router = express.Router();
  router.use(
    helmet({
      // The platform sign-in's popup has to reach the window that opened it.
      crossOriginOpenerPolicy: false,
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", "data:", "blob:"],
          connectSrc: ["'self'", "data:", "blob:"],
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  // Files in these two folders have their content's hash in their names.
  for (const folder of ["/_expo", "/assets"]) {
    router.use(folder, express.static(join(root, folder), { maxAge: "1y", immutable: true }));
  }
  router.use(express.static(root));
  router.get("/*link", (request, response, next) => {
    if (!request.headers.accept?.includes("text/html")) return next();
    response.sendFile("index.html", { root });
  });
  return router;
}
