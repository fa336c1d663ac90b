import { Router } from 'express';
import { SLIP_PATH } from '@/domain/people/slipPath';
import type { Settings } from '../settings';

/** Tells Android and iOS that the company's own build may open the link on a slip. */
export function appLinks(app: Settings['nativeApp']): Router {
  const router = Router();
  if (app?.androidCertificates) {
    const target = {
      namespace: 'android_app',
      package_name: app.id,
      sha256_cert_fingerprints: app.androidCertificates,
    };
    const statements = [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    router.get('/.well-known/assetlinks.json', (_request, response) => response.json(statements));
  }
  if (app?.appleTeamId) {
    const details = [{ appIDs: [`${app.appleTeamId}.${app.id}`], components: [{ '/': SLIP_PATH }] }];
    router.get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json({ applinks: { details } }),
    );
  }
  return router;
}
