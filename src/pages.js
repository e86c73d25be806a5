import { AddDownloadPage } from './page/download/add/add-download.js'
import { AddManyPage } from './page/download/add/add-many.js'
import { TaskDetailPage } from './page/download/detail/task-detail.js'
import { HomePage } from './page/home.js'
import { LabelEditPage } from './page/planner/label-edit.js'
import { QueueDetailPage } from './page/planner/queue-detail.js'
import { QueueEditPage } from './page/planner/queue-edit.js'
import { ScheduleEditPage } from './page/planner/schedule-edit.js'
import { PrivateBoxPage } from './page/private-box/private-box.js'
import { FileJoinerPage } from './page/tool/file-joiner.js'
import { HashCheckerPage } from './page/tool/hash-checker.js'
import { RangeJoinerPage } from './page/tool/range-joiner.js'
import { routes } from './routes.js'

export const pages = {
    [routes.home]: HomePage,

    [routes.addDownload]: AddDownloadPage,
    [routes.addMany]: AddManyPage,
    [routes.taskDetail]: TaskDetailPage,

    [routes.queueDetail]: QueueDetailPage,
    [routes.queueEdit]: QueueEditPage,
    [routes.scheduleEdit]: ScheduleEditPage,
    [routes.labelEdit]: LabelEditPage,

    [routes.fileJoiner]: FileJoinerPage,
    [routes.rangeJoiner]: RangeJoinerPage,
    [routes.hashChecker]: HashCheckerPage,

    [routes.privateBox]: PrivateBoxPage,
}
