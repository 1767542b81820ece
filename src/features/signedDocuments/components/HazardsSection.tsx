import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { Section } from '../../../shared/components/Section';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { TopHazards, type SignedDocument } from '../../signatures';

interface Props {
  document: SignedDocument;
  keyRiskRowId: string | null;
  isKeyEditable?: boolean;
}

export function HazardsSection({ document, keyRiskRowId, isKeyEditable }: Props): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const navigation = useStackNavigation();
  if (document.copy.riskRows.length === 0) {
    return <Notice tone="warning" icon="alert-triangle" text={t('noRiskRows')} />;
  }
  const chooseKeyHazard = {
    label: t('chooseKeyHazard'),
    onPress: () => navigation.navigate('KeyHazardPicker', { documentId: document.id }),
  };
  const openCopy = {
    label: t('fromWeb'),
    icon: 'lock' as const,
    onPress: () => navigation.navigate('DocumentReader', { documentId: document.id }),
  };
  return (
    <Section
      title={t('signatures:fields.hazards')}
      action={isKeyEditable ? chooseKeyHazard : openCopy}
    >
      <TopHazards
        document={document}
        keyRiskRowId={keyRiskRowId}
        rowCount={isKeyEditable ? 3 : 2}
      />
    </Section>
  );
}
