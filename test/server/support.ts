import { randomUUID } from "node:crypto";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { expect, onTestFinished } from "vitest";
import { connectTestServer } from "../support/testServer";

/** Returns a server on an empty project of its own. No trigger fires there: call handlers directly. */
export function createTestServer() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const server = connectTestServer(projectId);
  onTestFinished(async () => {
    await server.disconnect();
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    await fetch(url, { method: "DELETE" });
  });
  return server;
}

export async function expectRefusal(operation: Promise<unknown>, reason: string) {
  await expect(operation).rejects.toMatchObject({ details: { reason } });
}

/** Serves `handleRequest` on loopback for the current test. Returns its URL and the requests it has received. */
export async function startHttpServer(
  handleRequest: (request: IncomingMessage, response: ServerResponse, body: string) => void,
) {
  const requests: {
    method?: string;
    url?: string;
    headers: IncomingMessage["headers"];
    body: string;
  }[] = [];
  const httpServer = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ method: request.method, url: request.url, headers: request.headers, body });
    handleRequest(request, response, body);
  });
  await new Promise<void>((resolve) => httpServer.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return { url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`, requests };
}
