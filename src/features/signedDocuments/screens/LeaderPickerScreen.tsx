import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import type { SignedDocument } from '../../signatures';
import { DocumentLoader } from '../components/DocumentLoader';
import { MemberList } from '../components/MemberList';
import { useDraftValues } from '../viewmodels/useDraftValues';
import { useMemberFilter } from '../viewmodels/useMemberFilter';

function LeaderList({ document }: { document: SignedDocument }): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const [values, updateValues] = useDraftValues(document);
  return (
    <MemberList
      title={t('fields.leader')}
      memberFilter={useMemberFilter()}
      role="radio"
      selectedIds={new Set([values.leaderId])}
      onPressMember={leaderId => {
        updateValues({ leaderId });
        navigation.goBack();
      }}
    />
  );
}

export function LeaderPickerScreen({ route }: ScreenProps<'LeaderPicker'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {({ document }) => <LeaderList document={document} />}
    </DocumentLoader>
  );
}
