import * as browser from './browser.js'
import * as common from './common.js'
import * as download from './download.js'
import * as planner from './planner.js'
import { problem } from './problem.js'
import * as tool from './tool.js'

export const strings = { ...common, ...download, ...browser, ...planner, ...tool, problem }
