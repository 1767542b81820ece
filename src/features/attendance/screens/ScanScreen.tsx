import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useHasHealthConsent } from '../../profile';
import { ConsentStep } from '../components/ConsentStep';
import { DeclarationStep } from '../components/DeclarationStep';
import { ResultView } from '../components/ResultView';
import { ScannerStep } from '../components/ScannerStep';
import type { ScanDirection } from '../services/types';
import { useScanViewModel } from '../viewmodels/useScanViewModel';

function ScanScreen({
  direction,
  replacesId,
}: {
  direction: ScanDirection;
  replacesId?: string;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const hasConsent = useHasHealthConsent();
  const viewModel = useScanViewModel(direction, replacesId);
  const { declared, result } = viewModel;
  const title = t(`actions.${direction}`);

  if (result) {
    return (
      <ResultView
        result={result}
        title={t(`result.${direction}.title`)}
        message={t(`result.${direction}.message`)}
        instruction={declared?.isPositive ? t(`result.${direction}.instruction`) : undefined}
        onScanAgain={viewModel.scanAgain}
        onDone={viewModel.finishScan}
      />
    );
  }
  if (declared) {
    return <ScannerStep title={title} viewModel={viewModel} />;
  }
  return hasConsent ? (
    <DeclarationStep title={title} viewModel={viewModel} />
  ) : (
    <ConsentStep title={title} alternative={t('declaration.withoutConsent')} />
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactNode {
  return <ScanScreen direction="checkIn" replacesId={route.params?.replacesId} />;
}

export function CheckOutScreen({ route }: ScreenProps<'CheckOut'>): ReactNode {
  return <ScanScreen direction="checkOut" replacesId={route.params?.replacesId} />;
}
