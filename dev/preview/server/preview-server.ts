import express from "express";
import webpack from "webpack";
import WebpackDevServer from "webpack-dev-server";

import type { ReceivedEmail } from "../../runner/mail-sink";
import { ROOT_DIRECTORY } from "../../runner/paths";
import { getLoopbackUrl, LOOPBACK_HOST } from "../../runner/ports";
import { PREVIEW_ROUTES } from "../routes";
import { printPdf } from "./print-pdf";
import { createWebpackConfig } from "./webpack-config";

interface PreviewServerOptions {
  readonly port: number;
  readonly apiBaseUrl: string;
  /** Served as JSON, so that a test can read a password reset code. */
  readonly receivedEmails: readonly ReceivedEmail[];
}

interface PreviewServer {
  readonly url: string;
  stop(): Promise<void>;
}

function createRouter(
  compiler: webpack.Compiler,
  receivedEmails: readonly ReceivedEmail[],
): express.Router {
  let buildErrors = "";
  compiler.hooks.done.tap("BuildErrors", (stats) => {
    buildErrors = stats.hasErrors() ? stats.toString("errors-only") : "";
  });

  return express
    .Router()
    .get(PREVIEW_ROUTES.buildErrors, (_request, response) => {
      response.type("text").send(buildErrors);
    })
    .get(PREVIEW_ROUTES.emails, (_request, response) => {
      response.json(receivedEmails);
    })
    .post(
      PREVIEW_ROUTES.pdf,
      express.text({ type: "text/html", limit: "500mb" }),
      (request, response, next) => {
        printPdf(request.body).then(
          (pdf) => response.type("pdf").send(pdf),
          next,
        );
      },
    );
}

/** Serves the app to a browser and proxies the API. Resolves after the first build. */
export async function startPreviewServer({
  port,
  apiBaseUrl,
  receivedEmails,
}: PreviewServerOptions): Promise<PreviewServer> {
  const compiler = webpack(createWebpackConfig());
  const router = createRouter(compiler, receivedEmails);
  const firstBuild = new Promise((resolve) => {
    compiler.hooks.done.tap("FirstBuild", () => resolve(undefined));
  });
  const server = new WebpackDevServer(
    {
      host: LOOPBACK_HOST,
      port,
      hot: false,
      compress: false,
      setupExitSignals: false,
      // An overlay would cover the pages of running tests. The terminal shows compile errors.
      client: { logging: "none", overlay: false },
      static: ["dev/preview/public", "assets"].map((directory) => ({
        directory: `${ROOT_DIRECTORY}/${directory}`,
        watch: false,
      })),
      proxy: [
        {
          context: [PREVIEW_ROUTES.api],
          target: apiBaseUrl,
          pathRewrite: { [`^${PREVIEW_ROUTES.api}`]: "" },
          ws: true,
          // The proxy would log an error for each page that closes with its socket open.
          logLevel: "silent",
        },
      ],
      setupMiddlewares: (middlewares) => [...middlewares, router],
    },
    compiler,
  );
  await server.start();
  await firstBuild;

  return {
    url: getLoopbackUrl(port),
    async stop() {
      await server.stop();
      // Closing the compiler writes the filesystem cache.
      await new Promise((resolve) => compiler.close(resolve));
    },
  };
}
