import { testDeviceContract } from '../contract/index.js'
import { createFixture } from './fixture.js'

testDeviceContract(test, createFixture)
