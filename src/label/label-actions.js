import { Failure } from '../failure.js'
import { readFields } from '../input/fields.js'
import { parseName } from '../input/name.js'

export const LABEL_COLORS = {
    blue: '#778bff',
    green: '#5fcf80',
    amber: '#db9e2c',
    red: '#ff6b5e',
    violet: '#c58bff',
    teal: '#4fd1d9',
}

function checkColor(color) {
    if (!/^#[0-9a-f]{6}$/i.test(color)) {
        throw new Failure('color-invalid')
    }
    return color
}

export function createLabelActions(core, labels, state) {
    const colors = Object.values(LABEL_COLORS)
    const suggestColor = () => colors[labels.saved.items.length % colors.length]

    return {
        suggestColor,

        save({ id, name, color = suggestColor() }) {
            return labels.put(
                id,
                readFields({ name: () => parseName(name, labels.othersThan(id)), color: () => checkColor(color) }),
            )
        },

        /** What had the label stays, without it. */
        remove(id) {
            const isLabelled = ({ labelId }) => labelId === id
            core.download.setLabel(
                core.download
                    .list()
                    .filter(isLabelled)
                    .map((task) => task.id),
                null,
            )
            for (const item of [...core.queue.saved.items, ...core.schedule.saved.items].filter(isLabelled)) {
                item.labelId = null
            }
            labels.removeWhere((label) => label.id === id)
            state.filterId = state.filterId === id ? null : state.filterId
        },

        filterBy(id) {
            state.filterId = id
        },
    }
}
