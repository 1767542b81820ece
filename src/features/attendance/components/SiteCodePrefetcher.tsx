import type { ReactNode } from 'react';
import { useSite } from '../../../shared/session/SessionContext';
import { useSiteCodes } from '../viewmodels/useSiteCodes';

function SiteCodeDownloader(): ReactNode {
  useSiteCodes();
  return null;
}

/** Keeps an administrator's codes current, so that the site code opens where there is no signal. */
export function SiteCodePrefetcher(): ReactNode {
  return useSite().role === 'admin' && <SiteCodeDownloader />;
}
