import type { FastifyInstance } from 'fastify';
import { registerRawRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { APP_LINK_KINDS } from './link-tokens.ts';

/** Serves the files by which iOS and Android verify that the app may open this origin's links. */
export function registerLinksFeature(app: FastifyInstance, { appLinks }: ServerContext): void {
  registerRawRoute(app, 'GET /.well-known/apple-app-site-association', {
    access: 'public',
    handler: () => ({
      applinks: {
        details: [{ appIDs: [appLinks.iosAppId], components: APP_LINK_KINDS.map((kind) => ({ '/': `/${kind}/*` })) }],
      },
    }),
  });

  // Android takes the path prefixes from the app's manifest.
  registerRawRoute(app, 'GET /.well-known/assetlinks.json', {
    access: 'public',
    handler: () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appLinks.androidPackageName,
          sha256_cert_fingerprints: appLinks.androidFingerprints,
        },
      },
    ],
  });
}
