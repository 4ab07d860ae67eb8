import { LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import type { ServerModule } from '../../../serverModule';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export const appLinksModule: ServerModule = {
  registerRoutes(server, { settings }) {
    server.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, async () => {
      const { APPLE_TEAM_ID: teamId, APPLICATION_ID: bundleId } = settings;
      const detail = {
        appIDs: [`${teamId}.${bundleId}`],
        components: [{ '/': `${LINK_PATH_PREFIX}*` }],
      };
      return { applinks: { details: teamId ? [detail] : [] } };
    });
    server.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () => {
      const { ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints, APPLICATION_ID: packageName } =
        settings;
      const statement = {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      };
      return fingerprints.length > 0 ? [statement] : [];
    });
  },
};
