import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { ErrorBoundary } from '../../src/comp/error-boundary.js'

// On a cold cache, Babel compiles React Native's lazily loaded modules while the test runs.
jest.setTimeout(120_000)

test('Continue remounts the screens after a render error', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const TestScreen = jest.fn(() => {
        throw new Error('Render failed')
    })
    render(
        <ErrorBoundary>
            <TestScreen />
        </ErrorBoundary>,
    )
    TestScreen.mockImplementation(() => <Text>Recovered</Text>)

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }))

    expect(screen.getByText('Recovered')).toBeOnTheScreen()
})
