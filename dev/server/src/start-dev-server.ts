import { REGIONS, type Region } from '@wellness/domain';
import { createMailer } from '@wellness/server/src/adapters/mailer/create-mailer.ts';
import type { AiModel } from '@wellness/server/src/ports/ai-model.ts';
import { buildInboxServer } from './inbox/inbox-server.ts';
import { MessageStore } from './inbox/message-store.ts';
import { startSmtpServer } from './inbox/smtp-server.ts';
import { LOOPBACK_ADDRESS } from './network.ts';
import { startRegionalServer } from './regional-server.ts';
import { seedDemoAccounts } from './seed/demo-accounts.ts';

interface DevServerOptions {
  /** The databases are `<databaseNamePrefix>_<region>`. Existing ones are kept. */
  databaseNamePrefix: string;
  /** Defaults to free ports. */
  ports?: Record<Region | 'inbox', number>;
  /** Serves the APIs on every interface and uses this address in links. */
  lanAddress?: string;
  shouldSeed?: boolean;
  /** Replaces the fake model. */
  aiModel?: AiModel;
}

export interface DevServer {
  apiUrlByRegion: Record<Region, string>;
  inboxUrl: string;
  stop(options?: { shouldDropDatabases?: boolean }): Promise<void>;
}

/** Starts the API of each region, with fakes for outside services, and the inbox that receives their messages. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseNamePrefix, ports, lanAddress, shouldSeed = false, aiModel } = options;
  const inbox = new MessageStore();
  const smtpServer = await startSmtpServer(inbox);
  const mailer = createMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'no-reply@example.test' });

  function startRegion(region: Region) {
    const databaseName = `${databaseNamePrefix}_${region}`;
    return startRegionalServer({ region, databaseName, port: ports?.[region], lanAddress, inbox, mailer, aiModel });
  }
  const serverByRegion = { in: await startRegion('in'), eu: await startRegion('eu'), us: await startRegion('us') };
  if (shouldSeed) await seedDemoAccounts(serverByRegion.in.context);

  // The inbox can sign in as anyone, so it stays on loopback even when the APIs do not.
  const inboxServer = await buildInboxServer({ inbox, serverByRegion });
  const inboxUrl = await inboxServer.listen({ host: LOOPBACK_ADDRESS, port: ports?.inbox ?? 0 });

  const getApiUrl = (region: Region) => serverByRegion[region].context.publicUrl;
  return {
    apiUrlByRegion: { in: getApiUrl('in'), eu: getApiUrl('eu'), us: getApiUrl('us') },
    inboxUrl,
    async stop({ shouldDropDatabases = false } = {}) {
      await inboxServer.close();
      await Promise.all(REGIONS.map((region) => serverByRegion[region].stop()));
      await smtpServer.stop();
      if (shouldDropDatabases) await Promise.all(REGIONS.map((region) => serverByRegion[region].deleteData()));
    },
  };
}
