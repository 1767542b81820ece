import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme';
import { RiskRowItem } from '../../webDocuments';
import { rankRiskRows, type SignedDocument } from '../services/documents';

interface Props {
  document: SignedDocument;
  keyRiskRowId: string | null;
  rowCount: number;
  /** Shown above the rows. */
  children?: ReactNode;
}

/** The key and highest hazards, with a link to the whole document. */
export function TopHazards({ document, keyRiskRowId, rowCount, children }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const rows = rankRiskRows(document.copy.riskRows, keyRiskRowId);
  return (
    <RowGroup>
      {children}
      {rows.slice(0, rowCount).map(row => (
        <RiskRowItem key={row.id} row={row} isKey={row.id === keyRiskRowId} isSummary />
      ))}
      <Row
        title={t(document.kind === 'tbm' ? 'readWholeLog' : 'readWholeDocument')}
        titleColor={colors.action}
        subtitle={
          rows.length > rowCount ? t('moreHazards', { count: rows.length - rowCount }) : undefined
        }
        onPress={() => navigation.navigate('DocumentReader', { documentId: document.id })}
      />
    </RowGroup>
  );
}
