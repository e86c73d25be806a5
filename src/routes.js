export const routes = {
    home: 'home',

    addDownload: 'download/add',
    addMany: 'download/add-many',
    taskDetail: 'download/detail',

    queueDetail: 'planner/queue-detail',
    queueEdit: 'planner/queue-edit',
    scheduleEdit: 'planner/schedule-edit',
    labelEdit: 'planner/label-edit',

    fileJoiner: 'tool/file-joiner',
    rangeJoiner: 'tool/range-joiner',
    hashChecker: 'tool/hash-checker',

    privateBox: 'private-box',
}
