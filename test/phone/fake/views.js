import 'react-native-gesture-handler/jestSetup.js'
import { setUpTests } from 'react-native-reanimated'

setUpTests()

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)

// FlashList draws no rows until it has measured itself, and its own Jest set-up names an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measureAs = (height) => () => ({ x: 0, y: 0, width: 390, height })
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measureAs(800),
        measureFirstChildLayout: measureAs(800),
        measureItemLayout: measureAs(80),
    }
})
