import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { ScreenHeader } from '../../../shared/components/containers/ScreenHeader';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { StateMessage } from '../../../shared/components/StateMessage';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useCameraPermission } from '../../../shared/device/useCameraPermission';
import { colors, radius, spacing } from '../../../shared/theme';
import { useAction } from '../../../shared/utils/useAction';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import type { ScanViewModel } from '../viewmodels/useScanViewModel';
import { Viewfinder } from './Viewfinder';

export function ScannerStep({
  title,
  viewModel,
}: {
  title: string;
  viewModel: ScanViewModel;
}): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { QrScanner, launcher } = useDevice();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const settings = useAction(() => launcher.openAppSettings());
  const { isSending, hasWrongCode, errorMessage } = viewModel;
  useAnnouncement(hasWrongCode ? t('errors.invalid_site_code') : undefined);
  const header = { title, subtitle: t('scanner.step'), onBack: viewModel.closeScanner };

  if (permission === 'denied') {
    return (
      <DetailContainer {...header}>
        <StateMessage
          icon="camera-off"
          tone="warning"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedHelp')}
        >
          <Button label={t('common:openSettings')} icon="settings" onPress={settings.run} />
        </StateMessage>
      </DetailContainer>
    );
  }
  if (hasCameraFailed) {
    return (
      <DetailContainer {...header}>
        <StateMessage
          icon="camera-off"
          tone="danger"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedHelp')}
        >
          <Button
            label={t('common:retry')}
            icon="refresh-cw"
            onPress={() => setHasCameraFailed(false)}
          />
        </StateMessage>
      </DetailContainer>
    );
  }
  const error = hasWrongCode ? t('errors.invalid_site_code') : errorMessage;
  const instruction = t(hasWrongCode ? 'scanner.wrongCodeHelp' : 'scanner.instruction');
  return (
    <View style={styles.screen}>
      {permission === 'granted' && (
        <QrScanner
          isActive={isFocused && !isSending}
          isTorchOn={isTorchOn}
          onScan={viewModel.handleScan}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      <ScreenHeader {...header} />
      <View style={styles.picture}>
        <Viewfinder isBusy={isSending} hasError={!!error} />
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <ErrorNotice message={error} />
        <ThemedText
          variant="rowTitle"
          color={colors.onDark}
          align="center"
          accessibilityLiveRegion="polite"
        >
          {isSending ? t('scanner.sending') : instruction}
        </ThemedText>
        <Button
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          icon={isTorchOn ? 'zap-off' : 'zap'}
          variant="light"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.navy,
  },
});
