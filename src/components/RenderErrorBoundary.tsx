import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {FailureScreen} from './FailureScreen';

interface BoundaryState {
  error: Error | null;
}

/** Offers to mount `children` afresh after one of them throws while rendering. */
export class RenderErrorBoundary extends Component<
  {children: ReactNode},
  BoundaryState
> {
  state: BoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): BoundaryState {
    return {error};
  }

  render(): ReactNode {
    const {error} = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <FailureScreen
            title={t('errors.renderTitle')}
            message={t('errors.dataUnchanged')}
            cause={error.message}
            actionLabel={t('common.goHome')}
            onAction={() => this.setState({error: null})}
          />
        )}
      </Translation>
    );
  }
}
