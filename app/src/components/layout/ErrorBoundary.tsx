import {Component, type ReactElement, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {t} from '../../i18n';
import {reportError} from '../../services/device/crashReports';
import {GAP, themedStyles} from '../../theme';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';

/** The way back mounts the navigator anew, on the list. Records and the queue live outside it, so none is lost. */
export class ErrorBoundary extends Component<{children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onBack={() => this.setState({crashed: false})} /> : this.props.children;
  }
}

function Crashed({onBack}: {onBack: () => void}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="error-outline" title={t('device.crash.title')} message={t('device.crash.message')}>
        <Button title={t('device.crash.back')} onPress={onBack} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {backgroundColor: colors.ground},
  content: {flexGrow: 1, justifyContent: 'center', padding: GAP},
}));
