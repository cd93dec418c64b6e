import { simpleParser } from "mailparser";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, type Server } from "node:http";
import path from "node:path";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST } from "../ports";
import type { InboxMessage } from "./InboxMessage";

const MAX_MESSAGE_COUNT = 1_000;

function createSmtpServer(messages: InboxMessage[]): SMTPServer {
  let nextId = 1;
  return new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          id: nextId++,
          from: mail.from?.text ?? "",
          to: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
          subject: mail.subject ?? "",
          text: mail.text ?? "",
          html: mail.html || null,
          receivedAt: new Date().toISOString(),
        });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
}

function createHttpServer(messages: InboxMessage[]): Server {
  const page = readFileSync(path.join(__dirname, "inbox.html"));
  return createServer((request, response) => {
    const [pathname, query] = (request.url ?? "/").split("?");
    if (pathname === "/") {
      response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(page);
    } else if (pathname === "/api/messages") {
      const recipient = new URLSearchParams(query).get("to")?.toLowerCase();
      const matches = messages.filter(({ to }) => !recipient || to.includes(recipient));
      response.writeHead(200, { "content-type": "application/json" }).end(JSON.stringify(matches));
    } else {
      response.writeHead(404).end();
    }
  });
}

/** Accepts mail over SMTP and serves it, newest first, as a page and as JSON. Loopback only. */
export async function startInbox(ports: { smtpPort: number; httpPort: number }) {
  const messages: InboxMessage[] = [];
  const smtpServer = createSmtpServer(messages);
  const httpServer = createHttpServer(messages);
  // A sender that drops its connection raises an error event, which must not end the process.
  smtpServer.on("error", (error: Error) => console.error(`Inbox SMTP error: ${error.message}`));
  await Promise.all([
    once(smtpServer.listen(ports.smtpPort, LOOPBACK_HOST), "listening"),
    once(httpServer.listen(ports.httpPort, LOOPBACK_HOST), "listening"),
  ]);

  return {
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    },
  };
}
