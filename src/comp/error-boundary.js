import { Component } from 'react'
import { t } from '../locale/index.js'
import { EmptyState } from './empty-state.js'

/** An uncaught render error would terminate the process, and every running download with it. */
export class ErrorBoundary extends Component {
    state = { hasError: false }

    static getDerivedStateFromError() {
        return { hasError: true }
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children
        }
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={t('common.screenErrorTitle')}
                text={t('common.screenErrorText')}
                actions={[{ title: t('common.continue'), onPress: () => this.setState({ hasError: false }) }]}
            />
        )
    }
}
