import i18next from 'i18next';
import { Component, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Button } from '../shared/components/Button';
import { StateMessage } from '../shared/components/StateMessage';
import { colors } from '../shared/theme';

/** Offers a restart after a render error. The queue and drafts are on disk, so they are kept. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <StatusBar barStyle="dark-content" />
        <StateMessage
          icon="alert-triangle"
          tone="danger"
          title={i18next.t('crash.title')}
          message={i18next.t('crash.message')}
        >
          <Button
            label={i18next.t('crash.restart')}
            icon="refresh-cw"
            onPress={() => this.setState({ hasError: false })}
          />
        </StateMessage>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
