import { once } from "node:events";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { getListeningPort, LOOPBACK_HOST } from "./ports";

export interface ReceivedEmail {
  readonly recipient: string;
  readonly subject: string;
  readonly text: string;
}

interface MailSink {
  readonly port: number;
  stop(): Promise<void>;
}

async function parseEmail(stream: Readable): Promise<ReceivedEmail> {
  const email = await PostalMime.parse(await buffer(stream));
  return {
    recipient: email.to?.[0]?.address ?? "",
    subject: email.subject ?? "",
    text: email.text ?? "",
  };
}

/** Starts an SMTP server that passes each message to `onEmail` and delivers none. */
export async function startMailSink(
  onEmail: (email: ReceivedEmail) => void,
): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseEmail(stream)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on("error", (error) => console.error("Mail sink:", error));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    port: getListeningPort(server),
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
