import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { App } from '../../src/app.js'

// On a cold cache, Babel compiles React Native's lazily loaded modules while the first test runs.
const TEST_TIMEOUT_MS = 300_000
const QUERY_TIMEOUT_MS = 120_000

/** React Native throws on a string whose parent is not `<Text>`, but the test renderer accepts it. */
export function listRawStrings(element, hostType = null) {
    if (typeof element === 'string') {
        return hostType === 'Text' ? [] : [element]
    }
    const nearestHostType = typeof element.type === 'string' ? element.type : hostType
    return element.children.flatMap((child) => listRawStrings(child, nearestHostType))
}

/**
 * Loads the real index.js once and mounts its root component before each test, so the tests of a file share one core.
 * A test fails if it calls `console.error`.
 */
export function launchAppForEachTest() {
    jest.setTimeout(TEST_TIMEOUT_MS)
    configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS })
    const consoleError = jest.spyOn(console, 'error')
    let Root
    let core

    beforeAll(() => {
        const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
        jest.requireActual('../../index.js')
        // Expo registers a fallback component first.
        const [, provideComponent] = registerComponent.mock.lastCall
        Root = provideComponent()
    })

    beforeEach(async () => {
        // The core updates the screens from its own timers and sockets, which `act` cannot wrap.
        globalThis.IS_REACT_ACT_ENVIRONMENT = false
        consoleError.mockClear()
        render(<Root />)
        core = await screen.UNSAFE_getByType(App).props.starting
        await findHeading('Downloads')
    })

    afterEach(() => expect(consoleError).not.toHaveBeenCalled())
    afterAll(() => core.stop())
}

export const findHeading = (name) => screen.findByRole('heading', { name })

export async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

export async function pressTab(name) {
    fireEvent.press(await screen.findByRole('tab', { name }))
}

export async function enterText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text)
}
