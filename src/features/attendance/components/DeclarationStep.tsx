import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import type { ScanViewModel } from '../viewmodels/useScanViewModel';
import { AnswerCard, AnswerCards } from './AnswerCards';
import { DeclarationDetails } from './DeclarationDetails';

export function DeclarationStep({
  title,
  viewModel,
}: {
  title: string;
  viewModel: ScanViewModel;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const { kind, draft, selectAnswer, submitDeclaration } = viewModel;
  const isInjury = kind === 'injury';
  const group = isInjury ? 'injury' : 'health';
  const isPositive = !!draft.declaration.isPositive;
  return (
    <FormContainer
      title={title}
      subtitle={t(`${group}.step`)}
      form={draft}
      footer={
        isPositive && (
          <Button label={t('declaration.scan')} icon="maximize" onPress={submitDeclaration} />
        )
      }
    >
      <AnswerCards question={t(`${group}.question`)}>
        <AnswerCard
          icon="smile"
          tone="success"
          label={t(`${group}.negative`)}
          help={t(`${group}.negativeHelp`)}
          onPress={() => selectAnswer(false)}
        />
        <AnswerCard
          icon="frown"
          tone="danger"
          label={t(`${group}.positive`)}
          help={t(`${group}.positiveHelp`)}
          isSelected={isPositive}
          onPress={() => selectAnswer(true)}
        />
      </AnswerCards>
      {isPositive && (
        <Card>
          <DeclarationDetails
            kind={kind}
            declaration={draft.declaration}
            errors={draft.errors}
            onChange={draft.saveDeclaration}
          />
        </Card>
      )}
    </FormContainer>
  );
}
