import { Component } from 'react';
import { goBack } from '../../store/navigator';
import { currentLocale } from '../../store/settingsStore';
import { Button } from '../atoms/Button';
import { Fault } from './Fault';

export class ErrorBoundary extends Component<{ children: React.ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Fault kind="crashed" onRetry={() => this.setState({ hasCrashed: false })}>
        <Button kind="plain" title={currentLocale().t('common.back')} onPress={goBack} />
      </Fault>
    );
  }
}
