import { randomUUID } from "node:crypto";
import type { Me, Session } from "../../src/api/generated/endpoints";
import { refuse } from "./refusal";

type StoredSession = {
  user: Me;
  accessTokens: Set<string>;
  refreshToken: string;
  previousRefreshToken?: string;
};

/** Sign-in, token rotation and revocation, as the real server does them. */
export class Sessions {
  private readonly accounts: { user: Me; password: string }[] = [];
  private readonly sessions = new Set<StoredSession>();

  addAccount(user: Me, password: string) {
    this.accounts.push({ user, password });
  }

  login(email: string, password: string): Session {
    const account = this.accounts.find(({ user }) => user.email === email.trim().toLowerCase());
    if (account?.password !== password) {
      throw refuse("invalid_credentials", "The e-mail address or the password is wrong.");
    }
    return this.start(requireActive(account.user));
  }

  start(user: Me): Session {
    const session: StoredSession = { user, accessTokens: new Set(), refreshToken: randomUUID() };
    this.sessions.add(session);
    return issueTokens(session);
  }

  refresh(refreshToken: string): Session {
    const session = this.findByRefreshToken(refreshToken);
    requireActive(session.user);
    if (refreshToken === session.refreshToken) {
      session.previousRefreshToken = refreshToken;
      session.refreshToken = randomUUID();
    }
    return issueTokens(session);
  }

  logout(refreshToken: string) {
    this.sessions.delete(this.findByRefreshToken(refreshToken));
  }

  authenticate(accessToken: string): Me {
    return requireActive(this.find((session) => session.accessTokens.has(accessToken)).user);
  }

  expireAccessTokens() {
    this.sessions.forEach((session) => session.accessTokens.clear());
  }

  revokeAll() {
    this.sessions.clear();
  }

  countSessionsOf(user: Me): number {
    return [...this.sessions].filter((session) => session.user.id === user.id).length;
  }

  private findByRefreshToken(token: string) {
    return this.find((session) =>
      [session.refreshToken, session.previousRefreshToken].includes(token),
    );
  }

  private find(isMatch: (session: StoredSession) => boolean): StoredSession {
    const session = [...this.sessions].find(isMatch);
    if (!session) throw refuse("unauthenticated", "Your session has ended. Sign in again.");
    return session;
  }
}

function requireActive(user: Me): Me {
  if (!user.active) throw refuse("account_deactivated", "Your account has been deactivated.");
  return user;
}

function issueTokens(session: StoredSession): Session {
  const accessToken = randomUUID();
  session.accessTokens.add(accessToken);
  return { accessToken, refreshToken: session.refreshToken, user: session.user };
}
