import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { FieldError } from '../../../shared/forms/FieldFrame';
import { InvalidFieldAnchor } from '../../../shared/forms/InvalidFieldAnchor';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmergencyCallButtons } from '../../calls';
import { useHasHealthConsent } from '../../profile';
import { AnswerCard, AnswerCards } from '../components/AnswerCards';
import { ConsentStep } from '../components/ConsentStep';
import { DeclarationDetails } from '../components/DeclarationDetails';
import { ResultView } from '../components/ResultView';
import { useHealthReportViewModel } from '../viewmodels/useHealthReportViewModel';

export function HealthReportScreen({ navigation }: ScreenProps<'HealthReport'>): ReactNode {
  const { t } = useTranslation('attendance');
  const hasConsent = useHasHealthConsent();
  const { form, result } = useHealthReportViewModel();
  const { kind, declaration } = form.values;

  if (result) {
    const title = t(result.isPending ? 'report.saved' : 'report.sent');
    return (
      <ResultView
        result={result}
        title={title}
        instruction={t('report.stopWorking')}
        onDone={navigation.goBack}
      />
    );
  }
  if (!hasConsent) {
    return (
      <ConsentStep
        title={t('report.title')}
        alternative={t('report.withoutConsent')}
        footer={<EmergencyCallButtons />}
      />
    );
  }
  return (
    <FormContainer
      title={t('report.title')}
      subtitle={t('report.help')}
      form={form}
      footer={
        <Button
          label={t('report.submit')}
          icon="send"
          variant="danger"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      <EmergencyCallButtons />
      <AnswerCards question={t('report.question')}>
        <AnswerCard
          icon="thermometer"
          tone="danger"
          label={t('report.illness')}
          help={t('report.illnessHelp')}
          isSelected={kind === 'abnormalHealth'}
          onPress={() => form.updateValues({ kind: 'abnormalHealth' })}
        />
        <AnswerCard
          icon="plus-square"
          tone="danger"
          label={t('report.injury')}
          help={t('injury.positiveHelp')}
          isSelected={kind === 'injury'}
          onPress={() => form.updateValues({ kind: 'injury' })}
        />
      </AnswerCards>
      {form.errors.kind && (
        <InvalidFieldAnchor isInvalid>
          <FieldError message={form.errors.kind} />
        </InvalidFieldAnchor>
      )}
      {kind && (
        <Card>
          <DeclarationDetails
            kind={kind}
            declaration={declaration}
            errors={form.errors}
            onChange={changed => form.updateValues({ declaration: changed })}
          />
        </Card>
      )}
    </FormContainer>
  );
}
