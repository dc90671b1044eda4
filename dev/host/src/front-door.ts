import { once } from "node:events";
import { createServer, type IncomingMessage, type Server } from "node:http";
import { API_PREFIX } from "@bandstand/protocol";
import { createProxyServer } from "http-proxy-3";

interface Options {
  host: string;
  port: number;
  backendUrl: string;
  bundlerUrl: string;
}

/** Puts the API and the bundler behind one address, as one backend serves both in production. */
export async function openFrontDoor(options: Options): Promise<Server> {
  const proxy = createProxyServer();
  proxy.on("error", (_error, _request, response) => response.destroy());

  const route = ({ url }: IncomingMessage) => ({
    target: url?.startsWith(`${API_PREFIX}/`)
      ? options.backendUrl
      : options.bundlerUrl,
  });
  const server = createServer((request, response) =>
    proxy.web(request, response, route(request)),
  ).on("upgrade", (request, socket, head) =>
    proxy.ws(request, socket, head, route(request)),
  );
  await once(server.listen(options.port, options.host), "listening");
  return server;
}
