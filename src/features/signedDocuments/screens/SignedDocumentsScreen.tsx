import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { Dialog } from '../../../shared/components/Dialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { KIND_ICONS } from '../../signatures';
import { DocumentCard } from '../components/DocumentCard';
import { StartTbmRow } from '../components/StartTbmRow';

import { MEETING_KINDS } from '../services/draftValues';
import { useOpenDraft } from '../viewmodels/useOpenDraft';
import { useSignedDocumentsViewModel } from '../viewmodels/useSignedDocumentsViewModel';

export function SignedDocumentsScreen({ navigation }: ScreenProps<'SignedDocuments'>): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures', 'common']);
  const today = useToday();
  const { date, setDate, documents, worksWithoutLog, getSignedCount, loadState } =
    useSignedDocumentsViewModel();
  const opener = useOpenDraft(documentId => navigation.navigate('SignedDocument', { documentId }));
  const [isKindDialogOpen, setIsKindDialogOpen] = useState(false);
  const isCreatingMeeting = MEETING_KINDS.some(kind => kind === opener.busyKey);

  return (
    <>
      <ListContainer
        title={t('title')}
        subtitle={formatChosenDate(date, today)}
        headerActions={<DateButton date={date} onChange={setDate} />}
        listHeader={
          worksWithoutLog.length > 0 && (
            <>
              <Section title={t('worksWithoutLog')}>
                <RowGroup>
                  {worksWithoutLog.map(work => (
                    <StartTbmRow
                      key={work.id}
                      work={work}
                      opener={opener}
                      trailing={<Pill tone="info" icon="play" label={t('startTbm')} />}
                    />
                  ))}
                </RowGroup>
              </Section>
              {documents.length > 0 && <Section title={t('records')} />}
            </>
          )
        }
        items={documents}
        getKey={document => document.id}
        renderItem={document => (
          <DocumentCard
            document={document}
            signedCount={getSignedCount(document)}
            listDate={date}
          />
        )}
        loadState={loadState}
        emptyState={
          <StateMessage icon="message-square" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        footer={
          <ButtonRow
            secondary={
              <Button
                label={t('otherRecord')}
                variant="secondary"
                isBusy={isCreatingMeeting}
                onPress={() => setIsKindDialogOpen(true)}
              />
            }
          >
            <Button
              label={t('newTbm')}
              icon="plus"
              onPress={() => navigation.navigate('TbmWorkPicker', { date })}
            />
          </ButtonRow>
        }
      />
      {isKindDialogOpen && (
        <Dialog
          title={t('chooseKind')}
          message={t('chooseKindHint')}
          onClose={() => setIsKindDialogOpen(false)}
        >
          <RowGroup>
            {MEETING_KINDS.map(kind => (
              <Row
                key={kind}
                title={t(`signatures:kinds.${kind}`)}
                leading={<IconBadge icon={KIND_ICONS[kind]} />}
                onPress={() => {
                  setIsKindDialogOpen(false);
                  void opener.openDraft(kind);
                }}
              />
            ))}
          </RowGroup>
          <Button
            label={t('common:cancel')}
            variant="secondary"
            onPress={() => setIsKindDialogOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
