import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { strings } from './en/index.js'
import { formatBytes } from './size.js'

export const i18n = createInstance()

// Nothing here is ever put into HTML, so escaping would only garble names.
i18n.init({
    lng: 'en',
    resources: { en: { translation: strings } },
    initAsync: false,
    interpolation: { escapeValue: false },
})
i18n.services.formatter.add('bytes', (bytes) => formatBytes(bytes))

export const t = i18n.t.bind(i18n)

/** A problem's cause and next step, in plain words. */
export function describeProblem({ code, details = {} }) {
    if (code === 'invalid') {
        return describeProblem(Object.values(details)[0])
    }
    const names =
        code === 'http' ? [`http-${details.status}`, `http-${String(details.status)[0]}xx`, code] : [code, 'unexpected']
    const name = names.find((each) => each in strings.problem)
    const [cause, next = ''] = Object.keys(strings.problem[name]).map((index) =>
        t(`problem.${name}.${index}`, { replace: details }),
    )
    return { cause, next, text: `${cause} ${next}`.trim() }
}
