import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type Mailbox = {
  port: number;
  /** The plain text of each e-mail to the address, oldest first. */
  listTexts: (address: string) => string[];
  stop: () => Promise<void>;
};

/** Starts an SMTP listener on loopback. */
export async function startMailbox(): Promise<Mailbox> {
  const emails: { address: string; text: string }[] = [];
  const listener = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ text = "" }) => {
        emails.push(...session.envelope.rcptTo.map(({ address }) => ({ address, text })));
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => listener.listen(0, "127.0.0.1", resolve));
  return {
    port: (listener.server.address() as AddressInfo).port,
    listTexts: (address) =>
      emails.filter((email) => email.address === address).map(({ text }) => text),
    stop: () => new Promise((resolve) => listener.close(resolve)),
  };
}
