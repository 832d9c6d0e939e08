import { Component } from 'react';
import { ServicesContext } from '../../context/ServicesContext';
import RecoveryScreen from './RecoveryScreen';

/** Reports a rendering error and offers a restart. Sync keeps running in the meantime. */
class ErrorBoundary extends Component {
    static contextType = ServicesContext;

    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.context.crashReporter.reportError(error);
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <RecoveryScreen
                title="Something went wrong"
                message="Your saved work is safe on this device. Restart ShiftWrench to carry on."
                restartLabel="Restart"
                onRecovered={() => this.setState({ hasError: false })}
            />
        );
    }
}

export default ErrorBoundary;
