import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Notice } from '../../../shared/components/Notice';
import { Section } from '../../../shared/components/Section';
import { useToast } from '../../../shared/components/Toast';
import { FieldError } from '../../../shared/forms/FieldFrame';
import { InvalidFieldAnchor } from '../../../shared/forms/InvalidFieldAnchor';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { getItemErrors } from '../services/entryValues';
import { getItemLabel, type SiteList } from '../services/listLabels';
import { useEntryFormViewModel } from '../viewmodels/useEntryFormViewModel';
import { ChildCard } from './ChildCard';
import { ItemFields } from './ItemFields';

export function EntryForm({ list, entryName }: { list: SiteList; entryName?: string }): ReactNode {
  const { t } = useTranslation(['lists', 'common']);
  const { language } = useLanguage();
  const showToast = useToast();
  const { form, entry, ...model } = useEntryFormViewModel(list, entryName);
  const [dialog, setDialog] = useState<'delete' | 'discard'>();
  const { values, errors } = form;
  const { kind } = list;
  const title = entry ? getItemLabel(entry, language) : (entryName ?? t(`kinds.${kind}.add`));

  function requestDeletion(): void {
    if (model.isLastEntry) {
      showToast(t('validation.lastEntry'), 'error');
    } else {
      setDialog('delete');
    }
  }

  return (
    <FormContainer
      form={form}
      title={title}
      subtitle={t(form.hasDraft ? 'common:draftSaved' : `kinds.${kind}.title`)}
      headerActions={
        entry && (
          <HeaderButton icon="trash-2" label={t('common:delete')} onPress={requestDeletion} />
        )
      }
      footer={
        <Button label={t('common:save')} onPress={form.submitForm} isBusy={form.isSubmitting} />
      }
    >
      <Card>
        <ItemFields
          values={values.entry}
          errors={getItemErrors(errors, 'entry')}
          onChange={model.updateEntry}
        />
      </Card>
      {entry && (kind === 'crews' || kind === 'jobs') && (
        <Notice tone="info" icon="info" text={t('membersUnchanged')} />
      )}
      {kind !== 'crews' && (
        <Section title={t(`kinds.${kind}.children`)}>
          {values.children.map((child, index) => (
            <ChildCard
              key={child.key}
              values={child}
              errors={getItemErrors(errors, `children.${index}`)}
              onChange={changes => model.updateChild(child.key, changes)}
              onRemove={() => model.removeChild(child.key)}
            />
          ))}
          {errors.children && (
            <InvalidFieldAnchor isInvalid>
              <FieldError message={errors.children} />
            </InvalidFieldAnchor>
          )}
          <Button label={t('addChild')} icon="plus" variant="secondary" onPress={model.addChild} />
        </Section>
      )}
      {form.hasDraft && (
        <Button label={t('discardChanges')} variant="link" onPress={() => setDialog('discard')} />
      )}
      {dialog === 'delete' && (
        <DeleteDialog
          title={t('deleteTitle', { name: title })}
          message={t('recordsUnchanged')}
          onConfirm={model.deleteEntry}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          icon="rotate-ccw"
          tone="danger"
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('discardChanges')}
          onConfirm={form.discardDraft}
          onClose={() => setDialog(undefined)}
        />
      )}
    </FormContainer>
  );
}
