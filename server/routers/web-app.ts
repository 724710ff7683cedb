import compression from "compression";
import express, { Router } from "express";
import { contentSecurityPolicy } from "helmet";

const policy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // SQLite is WebAssembly, in a worker.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", "blob:"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    fontSrc: ["'self'", "data:", "blob:"],
    connectSrc: ["'self'", "data:", "blob:", "https://*.sentry.io"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'self'"],
  },
});

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The app's web build. Any other page that a browser navigates to is the app's to route. */
export function webAppRouter(folder: string) {
  const files = express.static(folder, {
    redirect: false,
    setHeaders(response, path) {
      const lasting = HASHED_NAME.test(path);
      response.set("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
  return Router()
    .use(policy, compression(), files)
    .get("/{*page}", (request, response, next) => {
      if (!request.headers.accept?.includes("text/html")) return next();
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root: folder });
    });
}
