import i18next from 'i18next';
import type { AlertPresenter } from '../../../shared/feature/feature';
import { joinDetails } from '../../../shared/utils/text';
import { readListLabel } from '../../lists';
import type { DocumentKind } from './documents';

/** A TBM log's title is a work type, which the site's list translates. */
export const describeSignatureAlert: AlertPresenter['describeAlert'] = (
  { siteId, parameters },
  cache,
) => {
  const { docKind, title = '' } = parameters;
  const subject = docKind === 'tbm' ? readListLabel(cache, siteId, 'workTypes')(title) : title;
  return {
    title: i18next.t('signatures:alertTitle'),
    body: joinDetails(i18next.t(`signatures:kinds.${docKind as DocumentKind}`), subject),
  };
};
